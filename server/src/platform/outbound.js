import dns from 'node:dns';
import { isIP } from 'node:net';
import { Agent, buildConnector, fetch as undiciFetch } from 'undici';
import { createAddressRule } from './outboundAddress.js';
import { OutboundError, explainFailure } from './outboundError.js';

export { OutboundError };

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_BYTES = 2 * 1024 * 1024;

const refusal = (host, verdict) =>
  new OutboundError(
    'refused',
    verdict === 'unencrypted'
      ? `${host} must be reached over https.`
      : `${host} is on a private network that this server may not reach. The server's operator can allow it with OUTBOUND_ALLOW.`,
  );

// The check sits in the socket's own look-up, so the address that was judged
// is the address that is dialled, for the first request and every redirect.
const guardedConnector = (judge, lookup) => {
  const connectorFor = protocol =>
    buildConnector({
      autoSelectFamily: true,
      lookup: (host, options, done) =>
        lookup(host, { ...options, all: true }, (error, found) => {
          if (error) {
            return done(error);
          }
          const verdicts = found.map(({ address }) => judge(address, protocol));
          const allowed = found.filter((_, at) => verdicts[at] === 'allowed');
          return allowed.length > 0
            ? done(null, allowed)
            : done(refusal(host, verdicts[0]));
        }),
    });
  const connectors = {
    'http:': connectorFor('http:'),
    'https:': connectorFor('https:'),
  };

  return (target, done) => {
    const { hostname, protocol } = target;
    // Node skips the look-up for a literal address.
    const verdict = isIP(hostname) ? judge(hostname, protocol) : 'allowed';
    return verdict === 'allowed'
      ? connectors[protocol](target, done)
      : done(refusal(hostname, verdict));
  };
};

const parseUrl = input => {
  const url = URL.parse(input);
  if (!['http:', 'https:'].includes(url?.protocol)) {
    throw new OutboundError(
      'invalid_url',
      'The address must be a full URL that starts with https://.',
    );
  }
  if (url.username || url.password) {
    throw new OutboundError(
      'invalid_url',
      'The address must not contain a user name or password.',
    );
  }
  return url;
};

// Counts bytes after decompression, which Content-Length does not.
const readBody = async (body, maxBytes, host) => {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > maxBytes) {
      throw new OutboundError(
        'too_large',
        `${host} sent more than the ${maxBytes} bytes allowed.`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};

/** The one HTTP client for URLs that tenants supply. */
export const createOutbound = ({ allow = [], lookup = dns.lookup } = {}) => {
  const judge = createAddressRule(allow);
  const dispatcher = new Agent({ connect: guardedConnector(judge, lookup) });

  /** Throws for a URL that can be refused without touching the network. */
  const checkUrl = input => {
    const { hostname, protocol } = parseUrl(input);
    const host = hostname.replace(/^\[|\]$/g, '');
    if (isIP(host) && judge(host, protocol) !== 'allowed') {
      throw refusal(host, judge(host, protocol));
    }
    if (protocol === 'http:' && allow.length === 0) {
      throw refusal(host, 'unencrypted');
    }
  };

  /**
   * Like the global fetch, but resolves only once the whole body has arrived
   * within the limits. With `discardBody` only status and headers are read.
   */
  const fetch = async (
    input,
    {
      timeoutMs = DEFAULT_TIMEOUT_MS,
      maxBytes = DEFAULT_MAX_BYTES,
      discardBody = false,
      signal,
      ...init
    } = {},
  ) => {
    const url = parseUrl(input);
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const answer = await undiciFetch(url.href, {
        ...init,
        dispatcher,
        signal: AbortSignal.any([deadline.signal, signal].filter(Boolean)),
      });
      const body = discardBody
        ? await answer.body?.cancel()
        : answer.body && (await readBody(answer.body, maxBytes, url.host));
      const response = new Response(body, {
        status: answer.status,
        headers: [...answer.headers],
      });
      return Object.defineProperties(response, {
        url: { value: answer.url },
        redirected: { value: answer.redirected },
        statusText: { value: answer.statusText },
      });
    } catch (error) {
      signal?.throwIfAborted();
      throw deadline.signal.aborted
        ? new OutboundError('timeout', `${url.host} did not answer in time.`)
        : explainFailure(error, url.host);
    } finally {
      clearTimeout(timer);
    }
  };

  return { fetch, checkUrl, close: () => dispatcher.destroy() };
};
