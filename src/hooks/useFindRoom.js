import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY, nextFreeSlot } from '@sidelight/rules';
import { showNotice } from '../components/common';
import { useActions } from './useActions';
import { useClock } from './useClock';
import { useNearbyRooms } from './useNearbyRooms';
import { useShowTrouble } from './useShowTrouble';

export const slotIn = (room, now, minutes) =>
  nextFreeSlot([], now, minutes, {
    start: now,
    end: room.freeUntil ?? now + DAY,
  });

/** The free rooms nearby, and the booking of one. `booked.status` is sending, pending or confirmed. */
export const useFindRoom = () => {
  const { t } = useTranslation('room');
  const nearby = useNearbyRooms();
  const { create } = useActions();
  const showTrouble = useShowTrouble();
  const clock = useClock();
  const [booked, setBooked] = useState(null);

  const backToList = () => {
    setBooked(null);
    nearby.refetch();
  };

  const refuse = (room, code) => {
    backToList();
    if (code === 'conflict') {
      showNotice(t('find.taken', { name: room.name }), {
        description: t('find.pickAnother'),
      });
    } else {
      showTrouble({ kind: 'create', code });
    }
  };

  const book = async (room, minutes) => {
    const slot = slotIn(room, clock.now(), minutes);
    if (!slot) {
      return refuse(room, 'conflict');
    }
    const show = status => setBooked({ room, slot, status });
    // The queue raises the notice of a late refusal itself.
    const onLateAnswer = late =>
      late.status === 'rejected' ? backToList() : show(late.status);

    show('sending');
    const { status, code } = await create(
      { ...slot, roomId: room.id, title: t('adHocTitle') },
      { quiet: true, onLateAnswer },
    );
    return status === 'rejected' ? refuse(room, code) : show(status);
  };

  return { nearby, booked, book };
};
