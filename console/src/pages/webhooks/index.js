import { mdiWebhook } from '@mdi/js';
import DeliveriesPage from './DeliveriesPage.jsx';
import WebhooksPage from './WebhooksPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/webhooks',
    Component: WebhooksPage,
    nav: { labelKey: 'title', icon: mdiWebhook },
  },
  { path: '/webhooks/:id', Component: DeliveriesPage },
];
