import { withoutPrivateDetails } from '@sidelight/rules';

export const shownTo = caller =>
  caller.kind === 'kiosk' ? withoutPrivateDetails : booking => booking;
