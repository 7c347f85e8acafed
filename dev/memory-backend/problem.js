const STATUS = {
  invalid: 400,
  unauthorized: 401,
  device_revoked: 401,
  forbidden: 403,
  not_found: 404,
  idempotency_mismatch: 422,
  tenant_suspended: 503,
};

/** A refusal. Any code that is not listed is one of the rules', and a 409. */
export class Problem extends Error {
  constructor(code) {
    super(code);
    this.body = {
      status: STATUS[code] ?? 409,
      code,
      title: code,
      detail: code,
    };
  }
}

export const ensure = (value, code) => {
  if (!value) {
    throw new Problem(code);
  }
  return value;
};

export const found = (records, id) => ensure(records.get(id), 'not_found');
