import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common';
import { useAdminErrorText } from '../../../hooks/useAdminErrorText';
import Callout from './Callout';

/** A problem code in words. With `onRetry` it stands in for what failed to load. */
const Problem = ({ code, onRetry }) => {
  const { t } = useTranslation();
  const { title, help } = useAdminErrorText()(code);

  return onRetry ? (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={help}
      actions={[{ label: t('retry'), onPress: onRetry }]}
    />
  ) : (
    <Callout title={title} help={help} />
  );
};

export default Problem;
