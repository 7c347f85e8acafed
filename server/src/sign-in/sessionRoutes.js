import { MAX_LENGTH } from '@sidelight/rules';
import { audit } from '../platform/audit.js';
import {
  COOKIE_NAMES,
  cookieOptions,
  revokeCredentials,
} from '../platform/credentials.js';
import { pageByNewest, pageOf, pageQuery } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { SESSION_KINDS } from './sessions.js';

const tags = ['Sessions'];
const sessionFields = {
  kind: is.oneOf(SESSION_KINDS),
  name: is.orNull(is.string),
  email: is.orNull(is.string),
  expiresAt: is.orNull(is.time),
};

const isSession = sql => sql`kind in ${sql(SESSION_KINDS)}`;

const addOwnSessionRoutes = (app, path, access, whose) => {
  app.get(path, {
    config: { access },
    schema: {
      tags,
      summary: `Describe the ${whose}'s own session`,
      response: { 200: is.object(sessionFields) },
    },
    handler: async request => request.caller,
  });

  app.delete(path, {
    config: { access },
    schema: { tags, summary: `Sign the ${whose} out`, response: is.noContent },
    async handler(request, reply) {
      const { caller, db, tenant } = request;
      await db.transact(async tx => {
        await revokeCredentials(tx, tx`id = ${caller.id}`);
        await audit(tx, request, 'session.ended');
      });
      if (caller.kind in COOKIE_NAMES) {
        reply.clearCookie(COOKIE_NAMES[caller.kind], cookieOptions(tenant));
      }
      reply.code(204);
    },
  });
};

export const addSessionRoutes = app => {
  addOwnSessionRoutes(
    app,
    '/auth/session',
    ['consoleAdmin', 'tabletAdmin'],
    'admin',
  );
  addOwnSessionRoutes(app, '/auth/employee-session', ['employee'], 'employee');

  app.get('/sessions', {
    config: { access: ['consoleAdmin'] },
    schema: {
      tags,
      summary: 'List who is signed in, newest first',
      querystring: pageQuery({
        of: { ...is.oneOf(['admins', 'employees']), default: 'admins' },
        search: { ...is.text(MAX_LENGTH.name), default: '' },
      }),
      response: {
        200: pageOf(
          is.object({
            id: is.uuid,
            ...sessionFields,
            address: is.orNull(is.string),
            userAgent: is.orNull(is.string),
            createdAt: is.time,
            current: is.boolean,
          }),
        ),
      },
    },
    handler: request =>
      pageByNewest(
        request,
        'createdAt',
        sql => sql`
          select *, id = ${request.caller.id} as current from credentials c
          where ${isSession(sql)} and is_live(c)
            and (kind = 'employee') = ${request.query.of === 'employees'}
            and matches(${request.query.search}, concat_ws(' ', name, email))`,
      ),
  });

  app.delete('/sessions/:id', {
    config: { access: ['consoleAdmin'] },
    schema: {
      tags,
      summary: 'Revoke a session',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      await request.db.transact(async tx => {
        const chosen = tx`id = ${request.params.id} and ${isSession(tx)}`;
        const { email, name } = found(
          await revokeCredentials(tx, chosen),
          'session',
        );
        await audit(tx, request, 'session.revoked', email ?? name);
      });
      reply.code(204);
    },
  });
};
