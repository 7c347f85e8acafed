import { STATUS_CODES } from 'node:http';

/** A refusal in the API's own format: a stable code and a detail for people. */
export class Problem extends Error {
  constructor(status, code, detail, extra = {}) {
    // Nobody reads a refusal's stack, and a flood would pay for each one.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(detail);
    Error.stackTraceLimit = stackTraceLimit;
    Object.assign(this, { status, code, extra });
  }

  toJSON() {
    const { status, code, message: detail, extra } = this;
    return { status, code, title: STATUS_CODES[status], detail, ...extra };
  }
}

export const invalid = detail => new Problem(400, 'invalid', detail);
export const forbidden = detail => new Problem(403, 'forbidden', detail);
export const notFound = thing =>
  new Problem(404, 'not_found', `There is no such ${thing}.`);

/** The first of `rows`, or a 404 that names the missing thing. */
export const found = (rows, thing) => {
  if (rows.length === 0) {
    throw notFound(thing);
  }
  return rows[0];
};

const ACCESS_REFUSALS = {
  unauthorized: [401, 'The credential is missing, unknown or expired.'],
  device_revoked: [401, 'This tablet has been unpaired.'],
  tenant_suspended: [503, 'This organisation is suspended.'],
};

export const accessRefused = code => {
  const [status, detail] = ACCESS_REFUSALS[code];
  return new Problem(status, code, detail);
};
