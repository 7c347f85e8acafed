/**
 * A failed call. `code` is the server's problem code, or one of two of our own:
 * `unreachable` (no answer) and `foreign_answer` (a portal's or proxy's answer).
 */
export class ApiError extends Error {
  constructor({ code, status = null, detail = code, retryAfterMs = 0 }) {
    super(detail);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.detail = detail;
    this.retryAfterMs = retryAfterMs;
    this.isOffline = code === 'unreachable' || code === 'foreign_answer';
  }
}

/** The server, or a proxy before it, asks to be called again later. */
export const meansWait = error =>
  error.status === 408 ||
  error.status === 429 ||
  error.code === 'tenant_suspended';
