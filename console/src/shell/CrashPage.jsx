import { useTranslation } from 'react-i18next';
import MainButton from '../components/MainButton.jsx';
import PublicPage from '../components/PublicPage.jsx';

const CrashPage = () => {
  const { t } = useTranslation();
  return (
    <PublicPage
      title={t('failure.crashTitle')}
      description={t('failure.crashBody')}
    >
      <MainButton size="md" onClick={() => window.location.reload()}>
        {t('failure.reload')}
      </MainButton>
    </PublicPage>
  );
};

export default CrashPage;
