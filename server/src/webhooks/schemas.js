import { WEBHOOK_EVENTS } from '@sidelight/rules';
import * as is from '../platform/schemas.js';

export const tags = ['Webhooks'];

const deliveryStatus = is.oneOf(['pending', 'delivered', 'failed']);

export const targetFields = {
  url: is.webLink,
  events: {
    type: 'array',
    items: is.oneOf(WEBHOOK_EVENTS),
    minItems: 1,
    maxItems: WEBHOOK_EVENTS.length,
    uniqueItems: true,
  },
};

export const webhookFields = {
  id: is.uuid,
  tenantId: is.uuid,
  ...targetFields,
  active: is.boolean,
  createdAt: is.time,
  lastAttemptAt: is.orNull(is.time),
  lastError: {
    ...is.orNull(is.string),
    description: 'Why the latest event that was tried has not arrived.',
  },
};

export const deliverySchema = is.object({
  id: is.uuid,
  webhookId: is.uuid,
  eventId: is.uuid,
  type: is.string,
  status: deliveryStatus,
  attempts: is.integer,
  responseStatus: is.orNull(is.integer),
  error: is.orNull(is.string),
  createdAt: is.time,
  lastAttemptAt: is.orNull(is.time),
  nextAttemptAt: is.orNull(is.time),
});
