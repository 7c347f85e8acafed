import { useMemo } from 'react';
import {
  dayRange,
  freeGap,
  localDate,
  nextFreeSlot,
  ONE_TAP_MINUTES,
  roomStatus,
} from '@sidelight/rules';
import { useKiosk } from './useKiosk';
import { useNow } from './useNow';
import { useSchedule } from './useSchedule';

/** What the rules say about the paired room now. `slot` is what one tap would book. */
export const useRoomStatus = () => {
  const { room } = useKiosk();
  const { bookings, known, isLoading } = useSchedule();
  const now = useNow();
  const date = localDate(now, room.timezone);
  const today = useMemo(
    () => dayRange(date, room.timezone),
    [date, room.timezone],
  );

  return useMemo(
    () => ({
      ...roomStatus(bookings, now, known),
      gap: freeGap(bookings, now, known),
      slot: nextFreeSlot(bookings, now, ONE_TAP_MINUTES, known),
      room,
      bookings,
      known,
      now,
      today,
      isLoading,
    }),
    [room, bookings, known, now, today, isLoading],
  );
};
