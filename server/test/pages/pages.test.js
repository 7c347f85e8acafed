import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../support/apiClient.js';
import { startServer } from '../support/server.js';

let consoleDir;
let server;
let browser;
beforeAll(async () => {
  consoleDir = await mkdtemp(join(tmpdir(), 'sidelight-pages-'));
  await mkdir(join(consoleDir, 'assets'));
  await writeFile(join(consoleDir, 'assets/app.js'), 'start()');
  await writeFile(join(consoleDir, 'console.html'), 'CSP_NONCE');
  server = await startServer({ consoleDir });
  browser = apiClient(server.url);
});
afterAll(async () => {
  await server.close();
  await rm(consoleDir, { recursive: true });
});

test('each page comes with a strict policy and a nonce of its own', async () => {
  const { body, headers } = await browser.get('/t/acme/console/rooms/1');
  const policy = headers.get('content-security-policy');

  expect(policy).toContain(`style-src 'self' 'nonce-${body}';`);
  expect(policy).toContain("default-src 'none'; script-src 'self';");
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toContain('unsafe');
  expect(headers.get('cache-control')).toBe('no-store');
  expect((await browser.get('/t/acme/console')).body).not.toBe(body);
});

test("a tenant's address leads to its console", async () => {
  const { headers } = await browser.get('/t/acme');
  expect(headers.get('location')).toBe('/t/acme/console');
});

test('assets are cached, and nothing outside their folder is served', async () => {
  const { body, headers } = await browser.get('/assets/app.js');
  expect(body).toBe('start()');
  expect(headers.get('cache-control')).toContain('immutable');

  for (const file of ['gone.js', '..%2Fconsole.html', '%00', '']) {
    expect([400, 403, 404]).toContain(
      (await browser.get(`/assets/${file}`)).status,
    );
  }
});

test('a page that is not built says how to build it', async () => {
  expect(await browser.get('/t/acme/desk')).toMatchObject({
    status: 503,
    body: expect.stringContaining('npm run build'),
  });
});
