const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const SCHEME = /^([a-z]+):\/+/;
// An address copied from the console goes on past the tenant's own.
const PAST_TENANT = /(\/t\/[^/]+)\/.*$/;

/** Reads what someone typed as `{ serverUrl }`, or says why not as `{ refusal }`. */
export const readServerAddress = (typed, { allowLoopbackHttp }) => {
  const text = typed.replace(/\s/g, '').toLowerCase();
  if (!text) {
    return { refusal: 'no_address' };
  }

  let url;
  try {
    url = new URL(`https://${text.replace(SCHEME, '')}`);
  } catch {
    return { refusal: 'unreachable' };
  }
  // In "rooms.example@other.example" the host is not the name that people read.
  if (url.username || url.password) {
    return { refusal: 'unreachable' };
  }

  const usual =
    allowLoopbackHttp && LOOPBACK.includes(url.hostname) ? 'http' : 'https';
  const scheme = SCHEME.exec(text)?.[1] ?? usual;
  if (scheme !== 'https' && scheme !== usual) {
    return { refusal: 'not_https' };
  }

  const path = url.pathname.replace(PAST_TENANT, '$1').replace(/\/+$/, '');
  return { serverUrl: `${scheme}://${url.host}${path}` };
};
