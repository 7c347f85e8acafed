import { MINUTE } from '@sidelight/rules';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../utils/time.js';
import { useNow } from '../utils/useNow.js';

/** "5 minutes ago", kept current, with the exact time on hover. */
const Ago = ({ at }) => {
  const { t } = useTranslation();
  const now = useNow();

  if (!at) {
    return t('never');
  }
  return (
    <time dateTime={at} title={formatDateTime(at)}>
      {now - Date.parse(at) < MINUTE
        ? t('justNow')
        : formatDistanceStrict(at, now, {
            addSuffix: true,
            roundingMethod: 'floor',
          })}
    </time>
  );
};

export default Ago;
