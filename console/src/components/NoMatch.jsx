import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Empty from './Empty.jsx';

const NoMatch = () => {
  const { t } = useTranslation();
  return (
    <Empty
      icon={mdiMagnify}
      title={t('noMatch.title')}
      description={t('noMatch.body')}
    />
  );
};

export default NoMatch;
