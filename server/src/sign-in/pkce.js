import * as is from '../platform/schemas.js';

// RFC 7636. An S256 challenge is the verifier's SHA-256, so it is stored as `verifier_hash`.
export const codeChallenge = is.matching(
  /^[\w-]{43}$/,
  'be an S256 code challenge',
  {
    maxLength: 43,
    examples: ['E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM'],
  },
);

export const codeVerifier = is.matching(
  /^[\w.~-]{43,128}$/,
  'be a code verifier of 43 to 128 characters',
  {
    maxLength: 128,
    examples: ['dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk'],
  },
);
