import { pageByNewest, pageOf, pageQuery } from '../platform/paging.js';
import * as is from '../platform/schemas.js';

const auditEvent = is.object({
  id: is.uuid,
  at: is.time,
  action: is.string,
  actorKind: is.orNull(is.string),
  actor: is.orNull(is.string),
  address: is.orNull(is.string),
  target: is.orNull(is.string),
  detail: { type: 'object', additionalProperties: true },
});

export default () => ({
  routes(app) {
    app.get('/audit-events', {
      config: { access: ['consoleAdmin'] },
      schema: {
        tags: ['Audit log'],
        summary: 'List sign-ins and admin changes, newest first',
        querystring: pageQuery(),
        response: { 200: pageOf(auditEvent) },
      },
      handler: request =>
        pageByNewest(request, 'at', sql => sql`select * from audit_events`),
    });
  },
});
