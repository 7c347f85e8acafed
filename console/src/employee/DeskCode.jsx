import { Skeleton, Text } from '@mantine/core';
import { DESK_CODE_LIFETIME } from '@sidelight/rules';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';
import { useResource } from '../api/hooks.js';
import Message from '../components/Message.jsx';

// As large as the phone allows: a tablet's front camera has a fixed focus.
const SQUARE = { width: '100%', height: 'auto', aspectRatio: 1 };

const DeskCode = ({ booking }) => {
  const { t } = useTranslation('employee');
  const { data, error } = useResource(
    `/desk-bookings/${booking.id}/code`,
    {},
    { refetchInterval: DESK_CODE_LIFETIME / 3, gcTime: 0 },
  );

  // A code that could not be renewed would only be refused at the door.
  if (error) {
    return <Message tone="error">{error.message}</Message>;
  }
  return (
    <>
      {data ? (
        <QRCodeSVG
          value={JSON.stringify(data)}
          title={t('today.code', { name: booking.deskName })}
          style={SQUARE}
          marginSize={2}
        />
      ) : (
        <Skeleton style={SQUARE} />
      )}
      <Text size="sm" c="dimmed">
        {t('today.guide')}
      </Text>
    </>
  );
};

export default DeskCode;
