import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { useRoomStatus } from '../../hooks/useRoomStatus';
import { returnHome } from '../../navigation/navigationRef';
import MeetingDetail from './components/MeetingDetail';

const MeetingDetailScreen = ({ route }) => {
  const { t } = useTranslation('room');
  const status = useRoomStatus();
  const booking = status.bookings.find(
    ({ id }) => id === route.params.bookingId,
  );

  return booking ? (
    <MeetingDetail booking={booking} status={status} />
  ) : (
    <Screen title={status.room.name}>
      <EmptyState
        icon="calendar-remove-outline"
        title={t('detail.gone')}
        message={t('detail.goneHint')}
        actions={[{ label: t('done'), onPress: returnHome }]}
      />
    </Screen>
  );
};

export default MeetingDetailScreen;
