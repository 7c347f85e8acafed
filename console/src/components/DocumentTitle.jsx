import { useDocumentTitle } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

const DocumentTitle = ({ title }) => {
  const { t } = useTranslation();
  useDocumentTitle([title, t('product')].filter(Boolean).join(' · '));
  return null;
};

export default DocumentTitle;
