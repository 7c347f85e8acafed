import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useResource } from '../../api/hooks.js';
import Loaded from '../../components/Loaded.jsx';
import PublicPage from '../../components/PublicPage.jsx';
import SignInPage from '../../components/SignInPage.jsx';
import ApprovalForm from './ApprovalForm.jsx';
import ApprovalOutcome from './ApprovalOutcome.jsx';

const ApprovalPage = () => {
  const { t } = useTranslation('sign-on');
  const path = `/auth/phone/${encodeURIComponent(useParams().id)}`;
  const query = useResource(path);
  const [isSignedOut, setIsSignedOut] = useState(false);
  const outcome = status => (
    <ApprovalOutcome status={status} onSignedOut={() => setIsSignedOut(true)} />
  );

  if (isSignedOut) {
    return (
      <PublicPage
        title={t('approval.signedOut')}
        description={t('approval.close')}
      />
    );
  }
  if (query.error?.status === 401) {
    return <SignInPage description={t('approval.signIn')} />;
  }
  return (
    <PublicPage title={t('approval.title')}>
      {[400, 404].includes(query.error?.status) ? (
        outcome('expired')
      ) : (
        <Loaded query={query}>
          {approval =>
            approval.status === 'pending' ? (
              <ApprovalForm
                path={path}
                approval={approval}
                onRefused={query.refetch}
              />
            ) : (
              outcome(approval.status)
            )
          }
        </Loaded>
      )}
    </PublicPage>
  );
};

export default ApprovalPage;
