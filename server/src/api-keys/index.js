import { audit } from '../platform/audit.js';
import { revokeCredentials } from '../platform/credentials.js';
import { pageByName, pageOf, pageQuery } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { createApiKey } from './createApiKey.js';

const tags = ['API keys'];
const config = { access: ['consoleAdmin'] };
const fields = {
  id: is.uuid,
  name: is.string,
  readOnly: is.boolean,
  createdAt: is.time,
};

const isKey = sql => sql`kind in ('apiKey', 'readOnlyKey')`;

export default () => ({
  routes(app) {
    app.get('/api-keys', {
      config,
      schema: {
        tags,
        summary: 'List API keys',
        querystring: pageQuery(),
        response: { 200: pageOf(is.object(fields)) },
      },
      handler: request =>
        pageByName(
          request,
          sql => sql`
            select id, name, kind = 'readOnlyKey' as read_only, created_at
            from credentials where ${isKey(sql)} and revoked_at is null`,
        ),
    });

    app.post('/api-keys', {
      config,
      schema: {
        tags,
        summary: 'Create an API key, which is shown this once',
        body: is.object({ name: is.name }, { readOnly: is.boolean }),
        response: { 201: is.object({ ...fields, key: is.string }) },
      },
      handler(request, reply) {
        reply.code(201);
        return request.db.transact(tx =>
          createApiKey(tx, request, request.body),
        );
      },
    });

    app.delete('/api-keys/:id', {
      config,
      schema: {
        tags,
        summary: 'Revoke an API key',
        params: is.idParams,
        response: is.noContent,
      },
      async handler(request, reply) {
        await request.db.transact(async tx => {
          const chosen = tx`id = ${request.params.id} and ${isKey(tx)}`;
          const key = found(await revokeCredentials(tx, chosen), 'API key');
          await audit(tx, request, 'apiKey.revoked', key.name);
        });
        reply.code(204);
      },
    });
  },
});
