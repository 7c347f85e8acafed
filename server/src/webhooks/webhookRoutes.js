import { MANAGERS, READERS } from '../platform/access.js';
import { audit } from '../platform/audit.js';
import { pageByNewest, pageOf, pageQuery } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { randomToken } from '../platform/secrets.js';
import { requireUsableUrl } from '../platform/usableUrl.js';
import { SECRET_PURPOSE } from './deliver.js';
import { tags, targetFields, webhookFields } from './schemas.js';
import {
  insertWebhook,
  readWebhook,
  selectWebhook,
  selectWebhooks,
} from './webhookQueries.js';

const webhookSchema = is.object(webhookFields);

/** Runs `write(tx)`, audits the row it returns, and answers that row anew. */
const change = (request, action, write) =>
  request.db.transact(async tx => {
    const { id, url, events, active } = found(await write(tx), 'webhook');
    // The rest of a receiver's address is often its password.
    const detail = { webhookId: id, events, active };
    await audit(tx, request, action, new URL(url).host, detail);
    return (await selectWebhook(tx, id))[0];
  });

export const addWebhookRoutes = (app, { outbound, secrets }) => {
  const checkReceiver = async ({ body }) => {
    if (body.url) {
      requireUsableUrl(outbound, body.url);
    }
  };

  app.get('/webhooks', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'List webhooks, newest first',
      querystring: pageQuery(),
      response: { 200: pageOf(webhookSchema) },
    },
    handler: request => pageByNewest(request, 'createdAt', selectWebhooks),
  });

  app.post('/webhooks', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Add a webhook; its secret is shown this once',
      body: is.object(targetFields, { active: is.boolean }),
      response: { 201: is.object({ ...webhookFields, secret: is.string }) },
    },
    preHandler: checkReceiver,
    async handler(request, reply) {
      const { tenant, body } = request;
      const secret = randomToken();
      const sealedSecret = secrets.seal(tenant.id, SECRET_PURPOSE, secret);
      const webhook = await change(request, 'webhook.created', tx =>
        insertWebhook(tx, { ...body, sealedSecret }),
      );
      reply.code(201);
      return { ...webhook, secret };
    },
  });

  app.get('/webhooks/:id', {
    config: { access: READERS },
    schema: {
      tags,
      summary: 'Read a webhook',
      params: is.idParams,
      response: { 200: webhookSchema },
    },
    handler: readWebhook,
  });

  app.patch('/webhooks/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Change a webhook, or switch it on or off',
      params: is.idParams,
      body: is.changes({ ...targetFields, active: is.boolean }),
      response: { 200: webhookSchema },
    },
    preHandler: checkReceiver,
    handler: request =>
      change(
        request,
        'webhook.changed',
        tx => tx`
          update webhooks set ${tx(request.body)}
          where id = ${request.params.id} returning *`,
      ),
  });

  app.delete('/webhooks/:id', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: 'Delete a webhook with its log and waiting deliveries',
      params: is.idParams,
      response: is.noContent,
    },
    async handler(request, reply) {
      const { id } = request.params;
      await change(
        request,
        'webhook.deleted',
        tx => tx`delete from webhooks where id = ${id} returning *`,
      );
      reply.code(204);
    },
  });
};
