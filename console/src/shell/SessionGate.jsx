import { Center, Loader } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/hooks.js';
import MainButton from '../components/MainButton.jsx';
import PublicPage from '../components/PublicPage.jsx';
import SignInPage from '../components/SignInPage.jsx';
import Shell from './Shell.jsx';

const SessionGate = () => {
  const { t } = useTranslation();
  const { data, error, refetch } = useSession();

  if (error?.status === 401) {
    return <SignInPage ended={Boolean(data)} />;
  }
  if (data) {
    return <Shell session={data} />;
  }
  if (error?.status === 404) {
    return (
      <PublicPage
        title={t('shell.noTenantTitle')}
        description={t('shell.noTenantBody')}
      />
    );
  }
  if (error) {
    return (
      <PublicPage title={t('failure.load')} description={error.message}>
        <MainButton size="md" onClick={() => refetch()}>
          {t('retry')}
        </MainButton>
      </PublicPage>
    );
  }
  return (
    <Center h="100dvh">
      <Loader role="status" aria-label={t('loading')} />
    </Center>
  );
};

export default SessionGate;
