import { notFound } from '../platform/problems.js';

/** To a tablet, and to an admin signed in at one, no other kiosk's id exists. */
export const onlyOwnKiosk = async ({ caller, params }) => {
  if (
    ['kiosk', 'tabletAdmin'].includes(caller.kind) &&
    caller.kioskId !== params.id.toLowerCase()
  ) {
    throw notFound('tablet');
  }
};
