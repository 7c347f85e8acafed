import { useTranslation } from 'react-i18next';
import PageHeader from '../components/PageHeader.jsx';

const NotFoundPage = () => {
  const { t } = useTranslation();
  return (
    <PageHeader
      title={t('shell.notFoundTitle')}
      description={t('shell.notFoundBody')}
    />
  );
};

export default NotFoundPage;
