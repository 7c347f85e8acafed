import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOUR } from '@sidelight/rules';
import { createDatabase } from '../../dev/database.js';
import { startIdentity } from '../../dev/identity/index.js';
import { ADMIN_GROUP } from '../../dev/identity/logins.js';
import { apiClient } from '../../server/test/support/apiClient.js';
import { eventually } from '../../server/test/support/eventually.js';
import { serverEnv } from '../../server/test/support/server.js';
import { logIn } from '../support/signIn.js';
import { expect, test } from '../support/test.js';

const cleanUps = [];
test.afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) {
    await cleanUp();
  }
});

test('a fresh clone without dev/ goes from nothing to a booked room', async ({
  page,
}) => {
  test.setTimeout(400_000);
  const cwd = await mkdtemp(join(tmpdir(), 'sidelight-'));
  const database = await createDatabase({ plainOwner: true });
  const identity = await startIdentity();
  cleanUps.push(
    () => rm(cwd, { recursive: true }),
    database.drop,
    identity.close,
  );
  const env = {
    ...process.env,
    ...(await serverEnv(database)),
    REPOSITORY: join(import.meta.dirname, '../..'),
  };
  const run = async command =>
    (await promisify(exec)(command, { cwd, env })).stdout;
  const cli = async command =>
    JSON.parse(await run(`npm run -s cli -- ${command} --json`));

  await run('git clone -q "$REPOSITORY" . && rm -r dev');
  await run('npm ci --prefer-offline && npm run build');
  const server = spawn('npm', ['run', 'server'], {
    cwd,
    env,
    stdio: 'ignore',
    detached: true,
  });
  const exited = once(server, 'close');
  cleanUps.push(() => process.kill(-server.pid) && exited);
  await eventually(() => apiClient(env.PUBLIC_URL).ok.get('/health'));

  const { serverUrl, setupUrl } = await cli(
    'tenant create works --name "Example Works" --timezone Europe/Berlin',
  );
  const { issuer, clientId, clientSecret } = identity.oidcSettings(serverUrl);
  const press = name =>
    page.getByRole('button', { name, exact: true }).last().click();
  const fill = async fields => {
    for (const [label, text] of Object.entries(fields)) {
      await page.getByLabel(label).fill(text);
    }
  };
  await page.goto(setupUrl);
  await press('Start set-up');
  await fill({
    Issuer: issuer,
    'Client ID': clientId,
    'Client secret': clientSecret,
    'Claim or attribute': 'groups',
  });
  await page
    .getByRole('combobox', { name: 'Values that make an admin' })
    .fill(ADMIN_GROUP);
  await press('Test sign-in');
  await logIn(page);
  await press('Go live');

  await page.getByRole('link', { name: 'Rooms', exact: true }).click();
  await press('Add room');
  await fill({ Name: 'Harbour', Floor: '3', Capacity: '8' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('row', { name: 'Harbour' })).toBeVisible();

  const { key } = await cli('api-key create works --name Trial');
  const api = apiClient(serverUrl, key).ok;
  const [room] = (await api.get('/rooms')).items;
  await api.post('/bookings', {
    roomId: room.id,
    title: 'First meeting',
    start: new Date(),
    end: new Date(Date.now() + HOUR),
  });
  await page.getByRole('link', { name: 'Harbour' }).click();
  await expect(page.getByText('First meeting')).toBeVisible();
});
