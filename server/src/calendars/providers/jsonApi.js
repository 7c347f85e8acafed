import { MINUTE } from '@sidelight/rules';
import { CalendarError } from '../CalendarError.js';
import { MAX_PAGES } from '../limits.js';
import { notUnderstood } from './http.js';

const readJson = async response => {
  try {
    return JSON.parse((await response.text()) || '{}');
  } catch (error) {
    throw notUnderstood(error);
  }
};

/** Calls a JSON API with the OAuth token that `grant()`'s form earns. */
export const createJsonApi = ({ fetch, tokenUrl, grant, headers }) => {
  let session = null;

  const signIn = async () => {
    const answer = await readJson(
      await fetch(tokenUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: String(new URLSearchParams(await grant())),
      }),
    );
    return {
      token: answer.access_token,
      renewAt: Date.now() + answer.expires_in * 1000 - MINUTE,
    };
  };

  // All of an account's rooms share one token, and one request for the next.
  const renew = spent => {
    if (session === spent) {
      session = signIn().catch(error => {
        session = null;
        // The status is dropped so that it is not taken for the event's.
        throw new CalendarError(`Signing in failed. ${error.message}`, {
          retryAfterMs: error.retryAfterMs,
          cause: error,
        });
      });
    }
    return session ?? renew(null);
  };

  return async (url, { method, json, etag, signal }) => {
    const send = async ({ token }) =>
      readJson(
        await fetch(url, {
          method,
          signal,
          body: json && JSON.stringify(json),
          headers: {
            ...headers,
            authorization: `Bearer ${token}`,
            ...(json && { 'content-type': 'application/json' }),
            ...(etag && { 'if-match': etag }),
          },
        }),
      );
    const used = renew(null);
    const current = await used;
    if (current.renewAt <= Date.now()) {
      return send(await renew(used));
    }
    return send(current).catch(async error => {
      if (error.status !== 401) {
        throw error;
      }
      return send(await renew(used));
    });
  };
};

/** Joins every page, or fails: part of a calendar would cancel the rest. */
export const allPages = async readPage => {
  const pages = [];
  let cursor;
  do {
    if (pages.length === MAX_PAGES) {
      throw new CalendarError(`The list has more than ${MAX_PAGES} pages.`);
    }
    const { items, next } = await readPage(cursor);
    if (!Array.isArray(items)) {
      throw notUnderstood();
    }
    pages.push(items);
    cursor = next;
  } while (cursor);
  return pages.flat();
};
