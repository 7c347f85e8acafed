import { useAdminSession, useSessionEnd } from '../../hooks/useAdminSession';
import { usePairKiosk } from '../../hooks/useKioskAdmin';
import { useRooms } from '../../hooks/useRooms';
import RoomList from './components/RoomList';
import SetupLayout from './components/SetupLayout';

const RoomPickScreen = ({ navigation, route }) => {
  const { tenant, session } = route.params;
  const admin = useAdminSession(session);
  const rooms = useRooms(session);
  const pairing = usePairKiosk(session);

  const signInAgain = error => navigation.replace('SignIn', { tenant, error });
  useSessionEnd([rooms.error, pairing.error], () =>
    signInAgain('unauthorized'),
  );

  // Pairing spends the session, even when the tablet then fails to keep its token.
  const pair = room =>
    pairing.mutate(room, {
      onError: ({ code }) => code === 'not_stored' && signInAgain(code),
    });

  return (
    <SetupLayout
      step="room"
      tenant={tenant}
      admin={admin}
      onBack={() => signInAgain()}
    >
      <RoomList
        rooms={rooms}
        pickedId={pairing.isPending ? pairing.variables.id : null}
        error={pairing.error}
        onPick={pair}
      />
    </SetupLayout>
  );
};

export default RoomPickScreen;
