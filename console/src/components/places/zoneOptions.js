import { formatZone } from '../../utils/time.js';

const everydayName = timeZone =>
  new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;

/** Most cities have no zone of their own, so "Pacific Time" finds one too. */
export const zoneOptions = (current = 'UTC') => {
  const known = Intl.supportedValuesOf('timeZone');
  // The browser's list has one name for each zone, which may not be the site's.
  return [...new Set([...known, 'UTC', current])].sort().map(value => ({
    value,
    label: known.includes(value)
      ? `${formatZone(value)} · ${everydayName(value)}`
      : formatZone(value),
  }));
};
