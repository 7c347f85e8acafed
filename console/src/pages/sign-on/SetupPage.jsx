import { useSessionStorage } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { api, tenantPath } from '../../api/client.js';
import { useAction, useTenant } from '../../api/hooks.js';
import Loaded from '../../components/Loaded.jsx';
import MainButton from '../../components/MainButton.jsx';
import Message from '../../components/Message.jsx';
import PublicPage from '../../components/PublicPage.jsx';
import SettingsEditor from './SettingsEditor.jsx';

const SetupPage = () => {
  const { t } = useTranslation('sign-on');
  const tenant = useTenant().data;
  const navigate = useNavigate();
  const code = useLocation().hash.slice(1);
  // Kept for this tab, because the test sign-in leaves the page and comes back.
  const [token, setToken] = useSessionStorage({
    key: `setup:${tenantPath}`,
    getInitialValueInEffect: false,
  });
  const request = { headers: { Authorization: `Bearer ${token}` } };
  const query = useQuery({
    queryKey: ['/sign-on', token],
    queryFn: () => api.get('/sign-on', request),
    enabled: Boolean(token) && !code,
  });
  // Behind a button, so that a mail scanner opening the link does not use it up.
  const open = useAction(
    async () => {
      setToken((await api.post('/auth/setup', { code })).token);
      navigate('/setup', { replace: true });
    },
    { inlineError: true },
  );
  const page = {
    title: t('setup.title'),
    description: tenant && t('setup.lead', { tenant: tenant.name }),
  };

  if (code) {
    return (
      <PublicPage {...page}>
        {open.isError ? (
          <Message tone="error">{open.error.message}</Message>
        ) : (
          <Message>{t('setup.once')}</Message>
        )}
        <MainButton
          size="md"
          h={48}
          loading={open.isPending}
          onClick={() => open.mutate()}
        >
          {t('setup.start')}
        </MainButton>
      </PublicPage>
    );
  }
  if (!token || query.error?.status === 401) {
    return (
      <PublicPage {...page}>
        <Message tone="warning">{t('setup.ended')}</Message>
      </PublicPage>
    );
  }
  return (
    <PublicPage {...page} width={800}>
      <Loaded query={query}>
        {signOn => (
          <SettingsEditor
            signOn={signOn}
            request={request}
            onLive={() => navigate('/', { replace: true })}
          />
        )}
      </Loaded>
    </PublicPage>
  );
};

export default SetupPage;
