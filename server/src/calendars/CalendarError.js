/** A failure whose message an admin can read and act on. */
export class CalendarError extends Error {
  constructor(message, { status, retryAfterMs, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}
