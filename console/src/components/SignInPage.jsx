import { mdiShieldKeyOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { tenantPath } from '../api/client.js';
import { useTenant } from '../api/hooks.js';
import { common } from '../i18n/common.js';
import MainButton from './MainButton.jsx';
import Message from './Message.jsx';
import PublicPage from './PublicPage.jsx';

// The code comes from the address, so only a known one picks the words.
const knownError = code =>
  Object.hasOwn(common.signIn.errors, code) ? code : 'sign_in_failed';

/** Signs in as `client` and comes back to the address it is shown at. */
const SignInPage = ({ client = 'console', description, ended = false }) => {
  const { t } = useTranslation();
  const tenant = useTenant().data;
  const here = new URL(window.location.href);
  const error = here.searchParams.get('error');
  here.searchParams.delete('error');
  const query = new URLSearchParams({
    client,
    return_to: here.pathname + here.search,
  });

  return (
    <PublicPage
      title={
        tenant
          ? t('signIn.heading', { tenant: tenant.name })
          : t('signIn.title')
      }
      description={description ?? t('signIn.lead')}
    >
      {ended && <Message>{t('signIn.ended')}</Message>}
      {error && !ended && (
        <Message tone="error">
          {t(`signIn.errors.${knownError(error)}`)}
        </Message>
      )}
      <MainButton
        component="a"
        href={`${tenantPath}/auth/start?${query}`}
        icon={mdiShieldKeyOutline}
        size="md"
        h={48}
      >
        {t('signIn.button')}
      </MainButton>
    </PublicPage>
  );
};

export default SignInPage;
