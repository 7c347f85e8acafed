import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useResource } from '../../api/hooks.js';
import Loaded from '../../components/Loaded.jsx';
import Message from '../../components/Message.jsx';
import PublicPage from '../../components/PublicPage.jsx';
import SignInPage from '../../components/SignInPage.jsx';
import ApprovalForm from './ApprovalForm.jsx';

const TONES = { approved: 'success', refused: 'info', expired: 'warning' };

const ApprovalPage = () => {
  const { t } = useTranslation('sign-on');
  const path = `/auth/phone/${encodeURIComponent(useParams().id)}`;
  const query = useResource(path);
  const outcome = status => (
    <Message tone={TONES[status]}>{t(`approval.${status}`)}</Message>
  );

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
