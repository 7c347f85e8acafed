/**
 * A sign-in that must not go ahead. The person sees the text for `code`; the
 * message is for admins and the audit log, so it never quotes a token or a code.
 */
export class Refusal extends Error {
  name = 'Refusal';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export const failed = message => new Refusal('sign_in_failed', message);
export const expired = message => new Refusal('sign_in_expired', message);
export const stale = message => new Refusal('sign_in_stale', message);
export const unavailable = message =>
  new Refusal('provider_unavailable', message);

/** For `.catch()`: hands a refusal to `handle` and lets any other fault through. */
export const onRefusal = handle => error => {
  if (error instanceof Refusal) {
    return handle(error);
  }
  throw error;
};
