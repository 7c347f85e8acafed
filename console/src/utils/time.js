const LOCALE = 'en-GB';

const formatter = options => (instant, timeZone) =>
  new Date(instant).toLocaleString(LOCALE, { ...options, timeZone });

// Each takes an instant and a zone; without a zone, the browser's is used.
export const formatTime = formatter({ timeStyle: 'short' });
export const formatDate = formatter({ dateStyle: 'medium' });
export const formatDateTime = formatter({
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** A YYYY-MM-DD date in words, whatever zone the browser is in. */
export const formatDay = date => formatter({ dateStyle: 'full' })(date, 'UTC');

/** Whether text is a real YYYY-MM-DD date of this millennium. */
export const isDate = text =>
  /^2\d{3}-\d\d-\d\d$/.test(text) &&
  Boolean(new Date(text).toJSON()?.startsWith(text));

export const formatZone = zone => zone.replaceAll('_', ' ');
