import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { startReceiver } from '../support/receiver.js';
import { startServer } from '../support/server.js';

const page = readFileSync(
  new URL('../../../docs/api.md', import.meta.url),
  'utf8',
);
const blocks = language =>
  page
    .split('```')
    .filter(block => block.startsWith(`${language}\n`))
    .map(block => block.slice(language.length));
const run = promisify(execFile);

let server, receiver;

beforeAll(async () => {
  [server, receiver] = await Promise.all([startServer(), startReceiver()]);
});
afterAll(() => Promise.all([server.close(), receiver.close()]));

test('the examples in docs/api.md work as written', async () => {
  const tenant = await server.addTenant();
  const script = blocks('sh')
    .filter(block => block.includes('curl'))
    .join('');
  const { stdout } = await run('bash', ['-euo', 'pipefail', '-c', script], {
    env: {
      PATH: process.env.PATH,
      SERVER: tenant.serverUrl,
      KEY: tenant.api.token,
      RECEIVER: receiver.url,
    },
  });
  expect(stdout).toMatch(/"Design review".*"scheduled".*"cancelled"/);

  const [, secret] = /"secret":"(.+?)"/.exec(stdout);
  const [{ body, headers }] = await receiver.received(1);
  const signature = headers['sidelight-signature'];
  const calls = [
    [secret, body, signature],
    [secret, `${body} `, signature],
    [secret, body],
  ].map(call => `isFromSidelight(...${JSON.stringify(call)})`);
  const verdicts = await run(process.execPath, [
    '--input-type=module',
    `--eval=${blocks('js')[0]}; console.log([${calls}].join())`,
  ]);
  expect(verdicts.stdout).toBe('true,false,false\n');
});
