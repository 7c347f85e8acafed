import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const COLORS = { connecting: 'gray', live: 'green', reconnecting: 'yellow.6' };

/** `state` comes from `useLive`. */
const LiveBadge = ({ state }) => {
  const { t } = useTranslation();
  return (
    <Badge role="status" variant="dot" color={COLORS[state]} bd={0} px={4}>
      {t(`live.${state}`)}
    </Badge>
  );
};

export default LiveBadge;
