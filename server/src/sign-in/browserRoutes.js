import formbody from '@fastify/formbody';
import { MAX_LENGTH } from '@sidelight/rules';
import * as is from '../platform/schemas.js';
import { finishSignIn } from './finishSignIn.js';
import { codeChallenge } from './pkce.js';
import { startSignIn } from './startSignIn.js';

const MAX_SAML_RESPONSE = 250_000;

const redirecting = (schema, findAddress) => ({
  config: { access: ['public'] },
  exposeHeadRoute: false,
  schema: {
    tags: ['Sign-in'],
    response: { 303: { type: 'null', description: 'The next step' } },
    ...schema,
  },
  handler: async (request, reply) =>
    reply.redirect(await findAddress(request, reply), 303),
});

// Providers add parameters of their own.
const atLeast = properties => ({ type: 'object', properties });

export const addBrowserRoutes = async (app, context) => {
  app.get(
    '/auth/start',
    redirecting(
      {
        summary: 'Start signing in, in a browser',
        description:
          'Apps (kiosk, companion) send state and code_challenge, and end at their deep link with a code. Pages (console, employee) end at return_to with a cookie. A refusal ends there with ?error=.',
        querystring: is.object(
          {},
          {
            client: {
              ...is.oneOf(['console', 'employee', 'kiosk', 'companion']),
              default: 'kiosk',
            },
            state: is.text(500),
            code_challenge: codeChallenge,
            code_challenge_method: is.oneOf(['S256']),
            kiosk_id: is.uuid,
            return_to: is.text(MAX_LENGTH.url),
          },
        ),
      },
      (request, reply) => startSignIn(context, request, reply),
    ),
  );

  app.get(
    '/auth/oidc/callback',
    redirecting(
      {
        summary: "Take an OpenID Connect provider's answer",
        querystring: atLeast({ state: is.text(500) }),
      },
      (request, reply) =>
        finishSignIn(context, request, reply, {
          protocol: 'oidc',
          state: request.query.state,
          answer: request.query,
        }),
    ),
  );

  // In a scope of its own, so that no other route reads what an HTML form can send.
  await app.register(async scope => {
    await scope.register(formbody);
    scope.post(
      '/auth/saml/acs',
      redirecting(
        {
          summary: "Take a SAML provider's answer",
          consumes: ['application/x-www-form-urlencoded'],
          body: {
            ...atLeast({
              SAMLResponse: is.text(MAX_SAML_RESPONSE),
              RelayState: is.text(MAX_LENGTH.url),
            }),
            required: ['SAMLResponse'],
          },
        },
        (request, reply) =>
          finishSignIn(context, request, reply, {
            protocol: 'saml',
            state: request.body.RelayState,
            answer: request.body,
          }),
      ),
    );
  });
};
