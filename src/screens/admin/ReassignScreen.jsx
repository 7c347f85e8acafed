import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { useHomeOnSessionEnd } from '../../hooks/useHomeOnSessionEnd';
import { useKiosk } from '../../hooks/useKiosk';
import { useChangeKiosk } from '../../hooks/useKioskAdmin';
import { useRooms } from '../../hooks/useRooms';
import { returnHome } from '../../navigation/navigationRef';
import RoomList from '../setup/components/RoomList';

const ReassignScreen = ({ route }) => {
  const { session } = route.params;
  const { t } = useTranslation('admin');
  const { room } = useKiosk();
  const rooms = useRooms(session);
  const change = useChangeKiosk(session);
  useHomeOnSessionEnd(rooms.error, change.error);

  return (
    <Screen
      title={t('reassign.title')}
      subtitle={t('setup:room.title')}
      scroll={false}
    >
      <RoomList
        rooms={rooms}
        currentId={room?.id}
        pickedId={change.isPending ? change.variables.roomId : null}
        error={change.error}
        onPick={({ id }) =>
          change.mutate({ roomId: id }, { onSuccess: returnHome })
        }
      />
    </Screen>
  );
};

export default ReassignScreen;
