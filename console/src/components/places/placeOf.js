import i18next from 'i18next';

/** Where in its site a room or desk is. */
export const placeOf = ({ floor, zone }) =>
  [i18next.t('place.onFloor', { floor }), zone].filter(Boolean).join(', ');
