import { useInterval } from '@mantine/hooks';
import { MINUTE } from '@sidelight/rules';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../utils/time.js';

/** "5 minutes ago", kept current, with the exact time on hover. */
const Ago = ({ at }) => {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useInterval(() => setNow(Date.now()), MINUTE / 4, { autoInvoke: true });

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
