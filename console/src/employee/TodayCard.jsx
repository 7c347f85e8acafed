import { Badge, Button, Card, Stack, Text, Title } from '@mantine/core';
import { mdiCheckBold } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Empty from '../components/Empty.jsx';
import { formatTime } from '../utils/time.js';
import DeskCode from './DeskCode.jsx';
import { placeName } from './placeName.js';

const TodayCard = ({ booking, onCancel }) => {
  const { t } = useTranslation('employee');

  return (
    <Card>
      <Stack align="center" ta="center" gap="sm">
        <Badge color="green">{t('today.heading')}</Badge>
        <div>
          <Title order={2} fz={30}>
            {booking.deskName}
          </Title>
          <Text c="dimmed">{placeName(booking)}</Text>
        </div>
        {booking.status === 'confirmed' ? (
          <Empty
            role="status"
            color="green"
            icon={mdiCheckBold}
            title={t('today.confirmed')}
            description={t('today.confirmedAt', {
              time: formatTime(booking.confirmedAt, booking.timezone),
            })}
          />
        ) : (
          <DeskCode booking={booking} />
        )}
        <Button
          variant="subtle"
          color="red"
          h={44}
          onClick={() => onCancel(booking)}
        >
          {t('cancelling.button')}
        </Button>
      </Stack>
    </Card>
  );
};

export default TodayCard;
