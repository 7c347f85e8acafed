import { useTranslation } from 'react-i18next';
import Message from '../../components/Message.jsx';
import PublicPage from '../../components/PublicPage.jsx';

// Offers no way to sign in: nothing says that this is not a corridor tablet's browser.
const ProblemPage = () => {
  const { t } = useTranslation('sign-on');
  return (
    <PublicPage title={t('problem.title')} description={t('problem.next')}>
      <Message tone="error">{t('problem.cause')}</Message>
    </PublicPage>
  );
};

export default ProblemPage;
