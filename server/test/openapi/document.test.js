import { startServer } from '../support/server.js';

let server, document;

beforeAll(async () => {
  server = await startServer();
  document = await (await fetch(`${server.url}/openapi.json`)).json();
});
afterAll(() => server.close());

test('every API route is described, with its path parameters', () => {
  const routes = server.app.routeTable.filter(
    ({ method, schema }) => method !== 'HEAD' && !schema?.hide,
  );
  const undescribed = routes.filter(({ method, url }) => {
    const path = url.replace('/t/:slug', '').replace(/:(\w+)/g, '{$1}');
    const {
      summary,
      tags,
      parameters = [],
    } = document.paths[path]?.[method.toLowerCase()] ?? {};
    const declared = parameters
      .filter(parameter => parameter.in === 'path')
      .map(({ name }) => `{${name}}`);
    return (
      !summary || !tags || `${declared}` !== `${path.match(/{\w+}/g) ?? ''}`
    );
  });
  expect(routes.length).toBeGreaterThan(40);
  expect(undescribed.map(({ method, url }) => `${method} ${url}`)).toEqual([]);
});

test('an operation says where it is, who may call it and what it answers', () => {
  expect(document.servers[0].url).toBe(`${server.url}/t/{slug}`);
  expect(document.paths['/health'].get.servers).toEqual([{ url: server.url }]);
  expect(document.paths['/tenant'].get.security).toEqual([{}]);

  const { description, requestBody, responses } =
    document.paths['/bookings'].post;
  expect(description).toMatch('console admin, full API key, kiosk');
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'roomId',
    'start',
    'end',
  ]);
  expect(Object.keys(responses)).toEqual(['201', 'default']);
});
