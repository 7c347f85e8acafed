import makeFetchCookie from 'fetch-cookie';

const HIDDEN_FIELD = /type="hidden" name="(\w+)" value="([^"]*)"/g;
const isPage = url =>
  !url.startsWith('http') ||
  /\/t\/[^/]+\/(console|desk)/.test(new URL(url).pathname);
const isAnswer = url =>
  /\/auth\/(oidc\/callback|saml\/acs)$/.test(new URL(url).pathname);

/**
 * A cookie jar that follows redirects and the local provider's forms. A step is
 * `{ url, form? }`, so a test can stop on the way, change one and carry on.
 */
export const createBrowser = () => {
  const send = makeFetchCookie(fetch);
  const browser = { fetch: send, passwordsTyped: 0, visited: [] };

  browser.next = async ({ url, form }, login) => {
    browser.visited.push({ url, form });
    const response = await send(url, {
      redirect: 'manual',
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    browser.lastHeaders = response.headers;
    const page = await response.text();
    if (response.headers.has('location')) {
      return { url: new URL(response.headers.get('location'), url).href };
    }
    if (page.includes('SAMLResponse')) {
      const fields = [...page.matchAll(HIDDEN_FIELD)].map(match =>
        match.slice(1),
      );
      return {
        url: /action="([^"]+)"/.exec(page)[1],
        form: Object.fromEntries(fields),
      };
    }
    if (page.includes('type="password"') && login && !form) {
      browser.passwordsTyped += 1;
      return { url, form: { email: login.email, password: login.password } };
    }
    throw new Error(
      `Stuck at ${url} (${response.status}): ${page.slice(-400)}`,
    );
  };

  const walk = async (step, login, hasArrived) =>
    hasArrived(step.url)
      ? step
      : walk(await browser.next(step, login), login, hasArrived);

  /** Goes as far as the provider's answer, without delivering it. */
  browser.toAnswer = (step, login) => walk(step, login, isAnswer);

  /** Goes on to a deep link or one of our pages, and returns that address. */
  browser.toEnd = async (step, login) =>
    new URL((await walk(step, login, isPage)).url);

  /** Calls the API with this browser's cookies, as the console does. */
  browser.call = async (method, url, body, headers) => {
    const response = await send(url, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        origin: new URL(url).origin,
        'x-sidelight-request': '1',
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  };

  return browser;
};
