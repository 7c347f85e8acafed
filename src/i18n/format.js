import { languages } from './index';

/** Words for times, lengths and places, in the kiosk's language and the room's zone. */
export const createFormat = (i18n, timeZone) => {
  const t = i18n.getFixedT(null, 'common');
  const formatter = options => {
    let intl;
    return instant => {
      // Building one is slow on a tablet, so it waits for its first use.
      intl ??= new Intl.DateTimeFormat(languages[i18n.language].locale, {
        ...options,
        timeZone,
      });
      return intl.format(new Date(instant));
    };
  };

  const time = formatter({
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const shortDate = formatter({ day: 'numeric', month: 'short' });
  const dayOf = formatter({
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const place = ({ floor, zone }) =>
    [t('floor', { floor }), zone].filter(Boolean).join(', ');

  return {
    time,
    shortDate,
    date: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    /** The time, with its date unless it falls on the same day as `now`. */
    moment: (instant, now) =>
      dayOf(instant) === dayOf(now)
        ? time(instant)
        : `${shortDate(instant)}, ${time(instant)}`,
    range: (start, end) => `${time(start)} – ${time(end)}`,
    duration: total => {
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      if (hours === 0) {
        return t('minutes', { minutes });
      }
      return t(minutes === 0 ? 'hours' : 'hoursAndMinutes', { hours, minutes });
    },
    place,
    roomFacts: room =>
      `${place(room)} · ${t('seats', { count: room.capacity })}`,
  };
};
