import { Box, Button, Card, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../utils/time.js';
import { placeName } from './placeName.js';

const LaterBookings = ({ bookings, onCancel }) => {
  const { t } = useTranslation('employee');

  return (
    bookings.length > 0 && (
      <>
        <Title order={2} fz="lg" mt="xs">
          {t('later')}
        </Title>
        {bookings.map(booking => (
          <Card key={booking.id} p="md">
            <Group wrap="nowrap">
              <Box flex={1} miw={0}>
                <Text fw={800}>{formatDay(booking.date)}</Text>
                <Text size="sm">{booking.deskName}</Text>
                <Text size="sm" c="dimmed">
                  {placeName(booking)}
                </Text>
              </Box>
              <Button
                variant="default"
                h={44}
                aria-label={t('cancelling.label', {
                  name: booking.deskName,
                  day: formatDay(booking.date),
                })}
                onClick={() => onCancel(booking)}
              >
                {t('cancel')}
              </Button>
            </Group>
          </Card>
        ))}
      </>
    )
  );
};

export default LaterBookings;
