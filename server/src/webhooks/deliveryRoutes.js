import { MANAGERS, READERS } from '../platform/access.js';
import { pageByNewest, pageOf, pageQuery } from '../platform/paging.js';
import { found } from '../platform/problems.js';
import * as is from '../platform/schemas.js';
import { TEST_EVENT, enqueueEvent } from './enqueue.js';
import { deliverySchema, tags } from './schemas.js';
import { readWebhook } from './webhookQueries.js';

export const addDeliveryRoutes = (app, { clock }) => {
  app.get('/webhooks/:id/deliveries', {
    config: { access: READERS },
    schema: {
      tags,
      summary: "List a webhook's deliveries, newest first",
      params: is.idParams,
      querystring: pageQuery(),
      response: { 200: pageOf(deliverySchema) },
    },
    async handler(request) {
      const { id } = await readWebhook(request);
      return pageByNewest(
        request,
        'createdAt',
        sql => sql`select * from webhook_deliveries where webhook_id = ${id}`,
      );
    },
  });

  app.post('/webhooks/:id/test', {
    config: { access: MANAGERS },
    schema: {
      tags,
      summary: `Send a ${TEST_EVENT} event, which is tried once`,
      params: is.idParams,
      response: { 202: deliverySchema },
    },
    async handler({ db, params: { id } }, reply) {
      const event = { type: TEST_EVENT, data: { webhookId: id } };
      const deliveries = await db.transact(tx =>
        enqueueEvent(tx, tx`id = ${id}`, event, clock.now()),
      );
      reply.code(202);
      return found(deliveries, 'webhook');
    },
  });
};
