import { useTranslation } from 'react-i18next';
import { clashingIds } from '@sidelight/rules';
import { Pill } from '../../../components/common';

const MeetingFlags = ({ booking, status: { bookings, now } }) => {
  const { t } = useTranslation('room');

  return (
    <>
      {booking.pending && (
        <Pill
          tone="soon"
          icon="cloud-upload-outline"
          label={t('pendingSync')}
        />
      )}
      {clashingIds(bookings, now).has(booking.id) && (
        <Pill tone="busy" icon="alert-outline" label={t('meeting.clash')} />
      )}
    </>
  );
};

export default MeetingFlags;
