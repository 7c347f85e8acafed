import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const COLORS = {
  off: 'gray',
  unused: 'blue',
  working: 'green',
  failing: 'red',
};

const stateOf = ({ active, lastAttemptAt, lastError }) => {
  if (!active) {
    return 'off';
  }
  if (!lastAttemptAt) {
    return 'unused';
  }
  return lastError ? 'failing' : 'working';
};

const WebhookState = ({ webhook }) => {
  const { t } = useTranslation('webhooks');
  const state = stateOf(webhook);
  return <Badge color={COLORS[state]}>{t(`state.${state}`)}</Badge>;
};

export default WebhookState;
