import { createDeliverTask } from './deliver.js';
import { addDeliveryRoutes } from './deliveryRoutes.js';
import { DELIVER_TASK, createWebhookListener } from './enqueue.js';
import { addWebhookRoutes } from './webhookRoutes.js';

export default context => ({
  routes(app) {
    addWebhookRoutes(app, context);
    addDeliveryRoutes(app, context);
  },
  listeners: [createWebhookListener(context)],
  tasks: { [DELIVER_TASK]: createDeliverTask(context) },
  retention: [{ table: 'webhook_deliveries', column: 'created_at', days: 14 }],
});
