import { HOUR } from '@sidelight/rules';
import { CalendarError } from '../CalendarError.js';
import { oneLine } from '../events.js';
import { MAX_BYTES } from '../limits.js';

const TIMEOUT_MS = 15_000;

const REASONS = {
  401: 'The calendar did not accept the credentials',
  403: 'The calendar refused permission',
  404: 'The calendar or event was not found',
  412: 'The event changed in the calendar meanwhile',
  429: 'The calendar asked for fewer requests',
};

const retryAfterMs = header => {
  const wait = /^\d+$/.test(header)
    ? header * 1000
    : Date.parse(header) - Date.now();
  return wait > 0 ? Math.min(wait, HOUR) : undefined;
};

export const refusal = (status, { said, retryAfter } = {}) => {
  const reason =
    REASONS[status] ??
    (status >= 500
      ? 'The calendar service has a fault'
      : 'The calendar refused the request');
  return new CalendarError(`${reason} (${status}). ${oneLine(said)}`.trim(), {
    status,
    retryAfterMs: retryAfterMs(retryAfter),
  });
};

/** A fetch through the guarded client that throws unless it succeeded. */
export const strictFetch = outbound => async (url, init) => {
  const response = await outbound
    .fetch(url, { timeoutMs: TIMEOUT_MS, maxBytes: MAX_BYTES, ...init })
    .catch(cause => {
      throw new CalendarError(
        `The calendar could not be reached. ${cause.message}`,
        { cause },
      );
    });
  if (!response.ok) {
    const body = await response.json().catch(() => null);
    // Google also asks for fewer requests with a 403.
    const isOverQuota = /(limit|quota)Exceeded$/i.test(
      body?.error?.errors?.[0]?.reason,
    );
    throw refusal(isOverQuota ? 429 : response.status, {
      said: body?.error_description ?? body?.error?.message,
      retryAfter: response.headers.get('retry-after'),
    });
  }
  return response;
};

/** For `catch`: these statuses mean that the write had already taken effect. */
export const tolerate =
  (...statuses) =>
  error => {
    if (!statuses.includes(error.status)) {
      throw error;
    }
  };

export const notUnderstood = cause =>
  cause instanceof CalendarError
    ? cause
    : new CalendarError(
        'The answer was not that of a calendar service. Check the address.',
        { cause },
      );
