import { timingSafeEqual } from 'node:crypto';
import { DESK_CODE_LIFETIME, toIso, toMs } from '@sidelight/rules';
import { Problem } from '../platform/problems.js';

const REFUSALS = {
  wrong_office: 'Not for this office.',
  code_expired: 'The code has expired.',
  code_invalid: 'The code was not issued by this server, or has been edited.',
  desk_released: 'The booking was cancelled.',
  not_today: 'The booking is not for today.',
  already_confirmed: 'Already confirmed.',
};

export const codeRefused = code => new Problem(409, code, REFUSALS[code]);

const sign = (secrets, { tenantId, id, qrNonce }, expiry) =>
  secrets.sign(tenantId, 'desk-code', `${id} ${qrNonce} ${toMs(expiry)}`);

export const issueCode = (secrets, booking, now) => {
  const expiry = toIso(now + DESK_CODE_LIFETIME);
  return {
    tenantId: booking.tenantId,
    deskBookingId: booking.id,
    nonce: sign(secrets, booking, expiry),
    expiry,
  };
};

export const isGenuine = (secrets, booking, { nonce, expiry }) => {
  const expected = sign(secrets, booking, expiry);
  return (
    nonce.length === expected.length &&
    timingSafeEqual(Buffer.from(nonce), Buffer.from(expected))
  );
};
