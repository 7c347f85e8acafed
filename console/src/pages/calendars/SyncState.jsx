import { Badge, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const STATES = [
  ['stale', 'red', room => room.isStale],
  ['readError', 'red', room => room.readError],
  ['pushError', 'yellow', room => room.pushError],
  ['problems', 'yellow', room => room.problems.length > 0],
  ['waiting', 'gray', room => !room.lastSyncAt],
  ['fine', 'green', () => true],
];

const SyncState = ({ room }) => {
  const { t } = useTranslation('calendars');
  const [state, color] = STATES.find(([, , applies]) => applies(room));
  const reasons = [
    room.readError,
    room.pushError && t('pushError', { reason: room.pushError }),
    ...room.problems,
  ].filter(Boolean);

  return (
    <Stack gap={4} align="flex-start">
      <Badge color={color}>{t(`states.${state}`)}</Badge>
      {reasons.map((reason, index) => (
        <Text key={index} fz={13} c="dimmed">
          {reason}
        </Text>
      ))}
    </Stack>
  );
};

export default SyncState;
