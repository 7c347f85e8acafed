import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY, nextFreeSlot } from '@sidelight/rules';
import { showNotice } from '../components/common';
import { useActions } from './useActions';
import { useClock } from './useClock';
import { useNearbyRooms } from './useNearbyRooms';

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
  const clock = useClock();
  const [booked, setBooked] = useState(null);

  const refuse = (room, code) => {
    setBooked(null);
    nearby.refetch();
    showNotice(
      code === 'conflict'
        ? t('find.taken', { name: room.name })
        : t('notSaved.create'),
      {
        description: t('find.pickAnother'),
      },
    );
  };

  const book = async (room, minutes) => {
    const slot = slotIn(room, clock.now(), minutes);
    if (!slot) {
      return refuse(room, 'conflict');
    }
    setBooked({ room, slot, status: 'sending' });
    const { status, code } = await create(
      {
        roomId: room.id,
        start: slot.start,
        end: slot.end,
        title: t('adHocTitle'),
      },
      { quiet: true },
    );
    return status === 'rejected'
      ? refuse(room, code)
      : setBooked({ room, slot, status });
  };

  return { nearby, booked, book };
};
