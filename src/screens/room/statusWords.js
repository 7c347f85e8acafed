import { HOUR, MINUTE, SHORTEST_MINUTES, toMs } from '@sidelight/rules';

export const minutesUntil = (time, now) =>
  Math.ceil((toMs(time) - now) / MINUTE);

/** Tomorrow's meetings are worth a mention only when they are close. */
export const isComingUp = (time, { today, now }) =>
  Boolean(time) && toMs(time) < Math.max(today.end, now + HOUR);

export const checkInDeadline = (t, format, booking) =>
  booking?.status === 'scheduled' && booking.releaseAt
    ? t('status.checkInBy', { time: format.time(booking.releaseAt) })
    : null;

/** The line under the status: how long it will hold. */
export const statusLine = (t, format, status) => {
  const { state, until, now, today } = status;
  const duration = () => format.duration(minutesUntil(until, now));

  switch (state) {
    case 'free':
      return isComingUp(until, status)
        ? t('status.freeFor', {
            duration: duration(),
            time: format.time(until),
          })
        : t('status.restOfDay');
    case 'startingSoon':
      return t('status.startsIn', { duration: duration() });
    case 'busy':
      return until === today.end
        ? t('status.restOfDay')
        : t('until', { time: format.moment(until, now) });
    default:
      return t('status.unknownHint');
  }
};

export const whyNotBookable = (t, format, { slot, state, until, now }) => {
  if (slot) {
    return null;
  }
  if (!until) {
    return t('book.noSchedule');
  }
  const time = format.moment(until, now);
  return state === 'busy'
    ? t('book.busyUntil', { time })
    : t('book.tooShort', { time, minutes: SHORTEST_MINUTES });
};
