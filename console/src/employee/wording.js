import i18next from 'i18next';
import { formatDay } from '../utils/time.js';

/** A YYYY-MM-DD date in words, whatever zone the phone is in. */
export const dayName = date => formatDay(date, 'UTC');

export const placeName = ({ siteName, floor, zone }) =>
  [siteName, i18next.t('employee:floor', { floor }), zone]
    .filter(Boolean)
    .join(' · ');
