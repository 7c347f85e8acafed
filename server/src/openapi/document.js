import { STATUS_CODES } from 'node:http';
import { COOKIE_NAMES } from '../platform/credentials.js';
import * as is from '../platform/schemas.js';

const TENANT_PREFIX = '/t/:slug';

const CALLERS = {
  public: { words: 'anyone' },
  apiKey: { words: 'full API key', scheme: 'bearer' },
  readOnlyKey: { words: 'read-only API key', scheme: 'bearer' },
  kiosk: { words: 'kiosk', scheme: 'bearer' },
  tabletAdmin: { words: 'admin at a tablet', scheme: 'bearer' },
  setup: { words: 'holder of a set-up link', scheme: 'bearer' },
  consoleAdmin: { words: 'console admin', scheme: 'consoleAdmin' },
  employee: { words: 'employee', scheme: 'employee' },
};

const PROBLEM = {
  type: 'object',
  required: ['status', 'code', 'title', 'detail'],
  properties: {
    status: is.integer,
    code: { ...is.string, description: 'Stable: conflict, not_found, …' },
    title: is.string,
    detail: { ...is.string, description: 'The cause, for people.' },
  },
};

const described = (responses = { 200: { type: 'null' } }) => ({
  ...Object.fromEntries(
    Object.entries(responses).map(([status, schema]) => [
      status,
      { description: STATUS_CODES[status], ...schema },
    ]),
  ),
  default: {
    description: 'A refusal',
    content: { 'application/problem+json': { schema: PROBLEM } },
  },
});

// Who may call a route is read from the declaration that the server enforces.
const describeRoute =
  publicUrl =>
  ({ schema = {}, url, route }) => {
    const callers = route.config.access.map(kind => CALLERS[kind]);
    const schemes = [...new Set(callers.map(({ scheme }) => scheme))];
    const who = `Who may call it: ${callers
      .map(({ words }) => words)
      .join(', ')}.`;
    return {
      url: url.replace(TENANT_PREFIX, ''),
      schema: {
        ...schema,
        description: [schema.description, who].filter(Boolean).join('\n\n'),
        security: schemes.map(scheme => (scheme ? { [scheme]: [] } : {})),
        response: described(schema.response),
        ...(!url.startsWith(TENANT_PREFIX) && {
          servers: [{ url: publicUrl }],
        }),
      },
    };
  };

/** Options for @fastify/swagger. Paths are relative to a tenant's address. */
export const documentOptions = ({ publicUrl }) => ({
  transform: describeRoute(publicUrl),
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Sidelight API',
      version: '1.0.0',
      description:
        "Rooms, bookings, kiosks and desks. To try a call, enter your organisation's slug below and authorize with an API key from the console.",
    },
    servers: [
      {
        url: `${publicUrl}/t/{slug}`,
        variables: { slug: { default: 'your-organisation' } },
      },
    ],
    tags: ['Bookings', 'Rooms', 'Sites', 'Kiosks', 'Webhooks'].map(name => ({
      name,
    })),
    components: {
      securitySchemes: {
        bearer: {
          type: 'http',
          scheme: 'bearer',
          description: 'An API key, a device token or an admin session.',
        },
        ...Object.fromEntries(
          Object.entries(COOKIE_NAMES).map(([kind, name]) => [
            kind,
            { type: 'apiKey', in: 'cookie', name },
          ]),
        ),
      },
    },
  },
});
