import { common } from '../../../console/src/i18n/common.js';
import { logins } from '../../../dev/identity/logins.js';
import { badAnswers } from './support/badAnswers.js';
import { createBrowser } from './support/browser.js';
import { signOnWorld } from './support/world.js';

const world = signOnWorld();
const { admin } = logins;

/** Runs `attempt`, which returns the code shown, and expects words for it, an audit entry and no session. */
const expectRefusal = async (tenant, code, reason, attempt) => {
  const readState = async () => ({
    refusals: await tenant.audited('signIn.refused'),
    sessions: (await tenant.liveSessions()).length,
    codes: (await tenant.db.read(sql => sql`select from sign_in_codes`)).length,
  });
  const before = await readState();
  expect(await attempt()).toBe(code);
  const after = await readState();

  expect(common.signIn.errors).toHaveProperty(code);
  expect(after.refusals.slice(before.refusals.length)).toMatchObject([
    {
      address: '127.0.0.1',
      detail: { code, reason: expect.stringMatching(reason) },
    },
  ]);
  expect(after.sessions).toBe(before.sessions);
  expect(after.codes).toBeLessThanOrEqual(before.codes);
};

const errorAfter = (browser, step) => async () =>
  (await browser.toEnd(step)).searchParams.get('error');

const reachAnswer = async (step, login = admin) => {
  const browser = createBrowser();
  return { browser, answer: await browser.toAnswer(step, login) };
};

describe.each(['oidc', 'saml'])('over %s, refuses', protocol => {
  let tenant;
  beforeAll(async () => {
    tenant = await world.addTenant();
  });
  beforeEach(() => tenant.configure(tenant.settingsFor(protocol)));

  test.each(badAnswers[protocol])('%s', async (_, reason, row) => {
    if (row.settings) {
      await tenant.configure({
        ...tenant.settingsFor(protocol),
        ...row.settings,
      });
    }
    world.identity.setFaults(row.faults ?? {});
    const { browser, answer } = await reachAnswer(
      tenant.start({ client: 'console' }),
      row.login,
    );
    await expectRefusal(
      tenant,
      row.code ?? 'sign_in_failed',
      reason,
      errorAfter(browser, row.answer?.(answer) ?? answer),
    );
  });

  test('a replayed answer', async () => {
    const { browser, answer } = await reachAnswer(tenant.startApp());
    expect((await browser.toEnd(answer)).searchParams.has('code')).toBe(true);
    await expectRefusal(
      tenant,
      'sign_in_expired',
      /already/,
      errorAfter(browser, answer),
    );
  });

  test('all but one of ten copies of an answer that arrive together', async () => {
    const { browser, answer } = await reachAnswer(tenant.startApp());
    const links = await Promise.all(
      Array.from({ length: 10 }, () => browser.toEnd(answer)),
    );
    expect(links.filter(link => link.searchParams.has('code'))).toHaveLength(1);
  });

  test('an answer after 15 minutes', async () => {
    const { browser, answer } = await reachAnswer(tenant.startApp());
    await tenant.age('sign_in_attempts', 'started_at', '15 minutes');
    await expectRefusal(
      tenant,
      'sign_in_expired',
      /15 minutes/,
      errorAfter(browser, answer),
    );
  });

  test('an answer delivered by another browser', async () => {
    const { answer } = await reachAnswer(tenant.start({ client: 'console' }));
    await expectRefusal(
      tenant,
      'sign_in_failed',
      /another browser/,
      errorAfter(createBrowser(), answer),
    );
  });

  // What the provider sent in `answer`, under the address and state of `own`.
  const transplant = (answer, own) => {
    if (protocol === 'saml') {
      const xml = atob(answer.form.SAMLResponse).replace(
        `Destination="${answer.url}"`,
        '',
      );
      return { ...own, form: { ...own.form, SAMLResponse: btoa(xml) } };
    }
    return {
      url: own.url.replace(/code=[^&]+/, /code=[^&]+/.exec(answer.url)[0]),
    };
  };
  const misplaced = { oidc: /invalid_grant/, saml: /does not answer/ }[
    protocol
  ];

  test('an earlier answer inside a new sign-in', async () => {
    const earlier = await reachAnswer(tenant.startApp());
    const { browser, answer } = await reachAnswer(
      tenant.startApp(),
      logins.employee,
    );
    await expectRefusal(
      tenant,
      'sign_in_failed',
      misplaced,
      errorAfter(browser, transplant(earlier.answer, answer)),
    );
  });

  test('another tenant’s answer, although both share one provider', async () => {
    const other = await world.addTenant(protocol);
    const { answer: theirs } = await reachAnswer(other.startApp());
    const { browser, answer } = await reachAnswer(
      tenant.startApp(),
      logins.employee,
    );
    const redirected = {
      ...theirs,
      url: theirs.url.replace(other.serverUrl, tenant.serverUrl),
    };

    await expectRefusal(
      tenant,
      'sign_in_failed',
      /no sign-in/,
      errorAfter(browser, redirected),
    );
    await expectRefusal(
      tenant,
      'sign_in_failed',
      misplaced,
      errorAfter(browser, transplant(theirs, answer)),
    );
  });

  test('an answer that arrives after the settings changed', async () => {
    const { browser, answer } = await reachAnswer(tenant.startApp());
    await tenant.configure(tenant.settingsFor(protocol));
    await expectRefusal(
      tenant,
      'sign_in_failed',
      /no sign-in/,
      errorAfter(browser, answer),
    );
  });
});

describe('refuses', () => {
  let tenant;
  beforeAll(async () => {
    tenant = await world.addTenant('oidc');
  });

  const reachLink = async (from = tenant) => {
    const app = from.startApp();
    return { app, link: await createBrowser().toEnd(app, admin) };
  };
  const redeeming = (app, link) => async () =>
    (await app.redeem(link)).body.code;

  test.each([
    'https://other.example/t/SLUG/console',
    '//other.example/t/SLUG/console',
    '/\\other.example/t/SLUG/console',
    '/\t/other.example',
    'ORIGIN@other.example/t/SLUG/console',
    'data:text/html,hello',
    'app.sidelight.kiosk://signed-in',
    '/t/another/console',
    '/t/SLUG-2/console',
    '/t/SLUG/%2e%2e/another/console',
  ])('the return address %j', async address => {
    const return_to = address
      .replace('SLUG', tenant.slug)
      .replace('ORIGIN', world.server.url);
    await expectRefusal(
      tenant,
      'sign_in_failed',
      /return address/,
      async () => {
        const { url } = await createBrowser().next(
          tenant.start({ client: 'console', return_to }),
        );
        return url.replace(
          `${tenant.serverUrl}/console/sign-in-problem?error=`,
          '',
        );
      },
    );
  });

  test('a deep link that the app did not ask for, and then its code for good', async () => {
    const { app, link } = await reachLink();
    await expectRefusal(
      tenant,
      'sign_in_failed',
      /did not ask/,
      redeeming(tenant.startApp(), link),
    );
    await expectRefusal(
      tenant,
      'sign_in_expired',
      /used/,
      redeeming(app, link),
    );
  });

  test('a code used twice', async () => {
    const { app, link } = await reachLink();
    expect((await app.redeem(link)).status).toBe(200);
    await expectRefusal(
      tenant,
      'sign_in_expired',
      /used/,
      redeeming(app, link),
    );
  });

  test('a code after 60 seconds', async () => {
    const { app, link } = await reachLink();
    await tenant.age('sign_in_codes', 'expires_at', '60 seconds');
    await expectRefusal(
      tenant,
      'sign_in_expired',
      /expired/,
      redeeming(app, link),
    );
  });

  test('another tenant’s code', async () => {
    const { app, link } = await reachLink(await world.addTenant('oidc'));
    const body = {
      code: link.searchParams.get('code'),
      codeVerifier: app.codeVerifier,
    };
    await expectRefusal(
      tenant,
      'sign_in_expired',
      /unknown/,
      async () => (await tenant.anonymous.post('/auth/token', body)).body.code,
    );
  });
});

describe('refuses a passer-by on the provider’s cookie, who began', () => {
  let tenant;
  let browser;
  beforeEach(async () => {
    tenant = await world.addTenant('oidc');
    browser = createBrowser();
  });

  const begin = () => browser.next(tenant.start({ client: 'console' }));
  const signInAdmin = () => browser.toEnd(tenant.startApp(), admin);

  // Asks the provider for the time of its cookie's sign-in, but not for a password.
  const expectStale = ({ url }, reason) =>
    expectRefusal(
      tenant,
      'sign_in_stale',
      reason,
      errorAfter(browser, {
        url: url.replace('&prompt=login&max_age=0', '&max_age=86400'),
      }),
    );

  test('after the admin had left', async () => {
    await signInAdmin();
    const step = await begin();
    await tenant.age('sign_in_attempts', 'started_at', '-10 seconds');
    await expectStale(step, /did not ask again/);
  });

  test('long before the admin came', async () => {
    const step = await begin();
    await tenant.age('sign_in_attempts', 'started_at', '5 minutes');
    await signInAdmin();
    await expectStale(step, /another attempt/);
  });

  test('while the admin was at the tablet', async () => {
    const step = await begin();
    await signInAdmin();
    await tenant.age('sign_in_attempts', 'answered_at', '10 seconds');
    await expectStale(step, /another attempt/);
  });

  test('then too, and asks for the admin under another SAML name', async () => {
    await tenant.configure(tenant.settingsFor('saml'));
    const step = await begin();
    const admins = await browser.next(tenant.startApp());
    const authnInstant = new Date();
    world.identity.setFaults({ saml: { authnInstant } });
    await browser.toEnd(admins, admin);
    await tenant.age('sign_in_attempts', 'answered_at', '10 seconds');
    world.identity.setFaults({ saml: { authnInstant, nameId: 'pairwise' } });

    await expectRefusal(
      tenant,
      'sign_in_stale',
      /another attempt/,
      errorAfter(browser, await browser.toAnswer(step, admin)),
    );
  });
});

test('a stranger cannot fill the audit log, nor hide a named refusal by trying', async () => {
  const tenant = await world.addTenant('oidc');
  for (let count = 0; count < 105; count += 1) {
    await tenant.anonymous.get('/auth/oidc/callback');
  }
  await tenant.signInPage('console', logins.employee);

  const refusals = await tenant.audited('signIn.refused');
  expect(refusals).toHaveLength(101);
  expect(refusals.at(-1).actor).toBe(logins.employee.email);
});
