import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { declarePublic } from '../platform/access.js';
import { documentOptions } from './document.js';

const REFERENCE = {
  routePrefix: '/docs',
  theme: { title: 'Sidelight API' },
  uiConfig: { layout: 'BaseLayout', validatorUrl: null },
  staticCSP: {
    'default-src': "'self'",
    'img-src': "'self' data:",
    'base-uri': "'none'",
    'frame-ancestors': "'none'",
  },
};

export default ({ settings }) => ({
  async rootRoutes(root) {
    await root.register(swagger, documentOptions(settings));
    await root.register(async app => {
      declarePublic(app);
      await app.register(helmet);
      await app.register(swaggerUi, REFERENCE);
      app.get(
        '/openapi.json',
        { schema: { tags: ['Server'], summary: 'Describe every route' } },
        async () => root.swagger(),
      );
    });
  },
});
