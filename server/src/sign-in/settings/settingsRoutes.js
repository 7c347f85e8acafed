import { revokeCredentials } from '../../platform/credentials.js';
import { found, Problem } from '../../platform/problems.js';
import * as is from '../../platform/schemas.js';
import { tenantUrl } from '../../platform/settings.js';
import { beginAttempt } from '../attempts.js';
import { ourAddresses } from '../protocols/addresses.js';
import { openBrowserSession, setSessionCookie } from '../sessions.js';
import { signOnSchema } from './schemas.js';
import { asInvalid, prepareSettings, settingsInput } from './settingsInput.js';
import {
  certificateWarning,
  describeSettings,
  goLive,
  readOwnSettings,
  replaceSettings,
} from './settingsStore.js';

const tags = ['Sign-on settings'];
const config = { access: ['consoleAdmin', 'setup'] };

const takeOwnTest = async (tx, { params, caller }) =>
  found(
    await tx`
      delete from sign_on_settings
      where id = ${params.id} and tester_id = ${caller.id} returning *`,
    'test',
  );

const activate = async (tx, request) => {
  const test = await takeOwnTest(tx, request);
  if (!test.testResult?.passed) {
    throw new Problem(
      409,
      'test_required',
      'Settings go live only after a test sign-in passes as an admin.',
    );
  }
  await goLive(tx, request, test);
  if (request.caller.kind !== 'setup') {
    return null;
  }
  // The link's work is done, and its holder has just signed in as an admin.
  await revokeCredentials(tx, tx`id = ${request.caller.id}`);
  return openBrowserSession(tx, request, {
    kind: 'consoleAdmin',
    person: test.testResult.person,
    via: 'provider',
  });
};

export const addSettingsRoutes = (app, context) => {
  const serverUrl = ({ tenant }) => tenantUrl(context.settings, tenant.slug);

  app.get('/sign-on', {
    config,
    schema: {
      tags,
      summary:
        "Read the live settings and this session's test, without secrets",
      response: { 200: signOnSchema },
    },
    async handler(request) {
      const { live, test } = await readOwnSettings(request);
      return {
        ours: ourAddresses(serverUrl(request)),
        live: live ? describeSettings(live) : null,
        test: test
          ? {
              id: test.id,
              settings: describeSettings(test),
              result: test.testResult,
            }
          : null,
        certificateExpiresAt: certificateWarning(
          live?.provider.certificates ?? [],
          Date.now(),
        ),
      };
    },
  });

  app.post('/sign-on/tests', {
    config,
    schema: {
      tags,
      summary:
        'Start a test sign-in with new settings; open `url` in the same browser',
      body: settingsInput,
      response: { 201: is.object({ id: is.uuid, url: is.string }) },
    },
    async handler(request, reply) {
      const { body, caller, db, tenant } = request;
      const { live, test } = await readOwnSettings(request);
      const prepared = await prepareSettings(
        context,
        tenant.id,
        body,
        [test, live].filter(Boolean),
      );
      const settings = await db.transact(tx =>
        replaceSettings(tx, caller.id, prepared),
      );
      const page = caller.kind === 'setup' ? 'setup' : 'sign-on';
      const url = await beginAttempt(context, reply, settings, {
        client: 'test',
        returnUrl: `${serverUrl(request)}/console/${page}`,
      }).catch(asInvalid);
      reply.code(201);
      return { id: settings.id, url };
    },
  });

  app.post('/sign-on/tests/:id/activate', {
    config,
    schema: {
      tags,
      summary: 'Put tested settings in force and end the other sessions',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      const session = await request.db.transact(tx => activate(tx, request));
      if (session) {
        setSessionCookie(reply, session);
      }
      reply.code(204);
    },
  });

  app.delete('/sign-on/tests/:id', {
    config,
    schema: {
      tags,
      summary: 'Discard settings under test',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      await request.db.transact(tx => takeOwnTest(tx, request));
      reply.code(204);
    },
  });
};
