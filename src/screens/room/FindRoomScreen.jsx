import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEARBY_FREE_MINUTES, ONE_TAP_MINUTES } from '@sidelight/rules';
import { EmptyState, Screen, Skeleton } from '../../components/common';
import { useFindRoom } from '../../hooks/useFindRoom';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { returnHome } from '../../navigation/navigationRef';
import NearbyRooms from './components/NearbyRooms';
import WalkingHint from './components/WalkingHint';

const FindRoomScreen = () => {
  const { t } = useTranslation('room');
  const { isOnline } = useSyncStatus();
  const { nearby, booked, book } = useFindRoom();
  const [minutes, setMinutes] = useState(ONE_TAP_MINUTES);
  const isBooked = booked && booked.status !== 'sending';
  const retry = {
    label: t('retry'),
    icon: 'refresh',
    busy: nearby.isFetching,
    onPress: nearby.refetch,
  };

  const insteadOfList = () => {
    if (isBooked) {
      return <WalkingHint {...booked} />;
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="wifi-off"
          title={t('find.offline')}
          message={t('find.offlineHint')}
          actions={[{ label: t('done'), onPress: returnHome }]}
        />
      );
    }
    if (nearby.isError) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="busy"
          title={t('find.failed')}
          actions={[retry]}
        />
      );
    }
    if (!nearby.isFetchedAfterMount) {
      return <Skeleton rows={4} />;
    }
    return (
      nearby.data.length === 0 && (
        <EmptyState
          icon="door-closed-lock"
          title={t('find.none')}
          message={t('find.noneHint', { minutes: NEARBY_FREE_MINUTES })}
          actions={[retry]}
        />
      )
    );
  };
  const message = insteadOfList();

  return (
    <Screen
      title={t('find.title')}
      subtitle={
        !isBooked && t('find.subtitle', { minutes: NEARBY_FREE_MINUTES })
      }
      scroll={Boolean(message)}
    >
      {message || (
        <NearbyRooms
          rooms={nearby.data}
          minutes={minutes}
          sendingId={booked?.room.id}
          onMinutes={setMinutes}
          onBook={room => book(room, minutes)}
        />
      )}
    </Screen>
  );
};

export default FindRoomScreen;
