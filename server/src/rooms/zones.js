import { zoneName } from '@sidelight/rules';
import { invalid } from '../platform/problems.js';

export const readZone = typed => {
  const zone = zoneName(typed);
  if (!zone) {
    throw invalid('timezone must be an IANA name, such as Europe/Berlin.');
  }
  return zone;
};
