import i18next from 'i18next';

export const placeName = ({ siteName, floor, zone }) =>
  [siteName, i18next.t('place.onFloor', { floor }), zone]
    .filter(Boolean)
    .join(' · ');
