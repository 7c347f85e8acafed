import { dayRange, toMs } from '@sidelight/rules';
import i18next from 'i18next';
import { formatDateTime, formatTime } from '../../utils/time.js';

const t = (key, values) => i18next.t(key, { ns: 'rooms', ...values });

export const titleOf = booking => booking.title || t('day.untitled');

/** A booking's times as seen from `date`; an end on another day is dated. */
export const timesOf = (booking, date, timezone) => {
  if (booking.isAllDay) {
    return t('day.allDay');
  }
  const day = dayRange(date, timezone);
  return [booking.start, booking.end]
    .map(toMs)
    .map(time =>
      time >= day.start && time <= day.end
        ? formatTime(time, timezone)
        : formatDateTime(time, timezone),
    )
    .join(' – ');
};

/** A booking's status as of `now`: the stored one does not follow the clock. */
export const statusOf = (booking, now) => {
  if (booking.status === 'released') {
    return 'released';
  }
  if (toMs(booking.end) <= now) {
    return 'ended';
  }
  if (booking.status === 'scheduled' && toMs(booking.start) <= now) {
    return booking.releaseAt ? 'awaited' : 'running';
  }
  return booking.status;
};
