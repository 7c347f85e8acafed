import { randomInt } from 'node:crypto';

export const newUserCode = () => String(randomInt(1_000_000)).padStart(6, '0');

// Keyed, because a plain hash of six digits hides nothing.
export const hashUserCode = ({ secrets }, tenantId, approvalId, userCode) =>
  secrets.sign(tenantId, 'phone approval', `${approvalId} ${userCode}`);
