import { useMemo } from 'react';
import {
  dayRange,
  freeGap,
  localDate,
  LONGEST_MINUTES,
  MINUTE,
  nextFreeSlot,
  ONE_TAP_MINUTES,
  roomStatus,
  toMs,
} from '@sidelight/rules';
import { useKiosk } from './useKiosk';
import { useNow } from './useNow';
import { useSchedule } from './useSchedule';

/**
 * What the rules say about the paired room now. `slot` is what one tap would
 * book, and `bookings` are those of the stored week that a tap today can reach.
 */
export const useRoomStatus = () => {
  const { room } = useKiosk();
  const schedule = useSchedule();
  const now = useNow();
  const date = localDate(now, room.timezone);
  const today = useMemo(
    () => dayRange(date, room.timezone),
    [date, room.timezone],
  );

  return useMemo(() => {
    const { bookings: week, known, isLoading } = schedule;
    const reach = today.end + LONGEST_MINUTES * MINUTE;
    const bookings = week.filter(({ start }) => toMs(start) < reach);
    return {
      ...roomStatus(week, now, known),
      gap: freeGap(bookings, now, known),
      slot: nextFreeSlot(bookings, now, ONE_TAP_MINUTES, known),
      room,
      bookings,
      known,
      now,
      today,
      isLoading,
    };
  }, [room, schedule, now, today]);
};
