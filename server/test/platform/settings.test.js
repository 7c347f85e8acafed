import { freePort } from '../../../dev/freePort.js';
import { readSettings } from '../../src/platform/settings.js';
import { spawnServer } from '../support/serverProcess.js';

const good = {
  DATABASE_URL: 'postgres://localhost/sidelight',
  PUBLIC_URL: 'https://Rooms.example/',
  SECRET_KEY: 'k'.repeat(32),
};

test('three variables are enough', () => {
  expect(readSettings(good)).toMatchObject({
    publicUrl: 'https://rooms.example',
    host: '127.0.0.1',
    trustProxy: false,
    outboundAllow: [],
    rateLimitPerMinute: 1200,
    speechUrl: null,
  });
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/sidelight'],
  ['PUBLIC_URL', 'http://rooms.example'],
  ['PUBLIC_URL', 'https://rooms.example/sidelight'],
  ['SECRET_KEY', ''],
  ['PORT', '80a'],
  ['TRUST_PROXY', '1'],
  ['OUTBOUND_ALLOW', 'everything'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['SPEECH_URL', 'localhost:9000'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...good, [name]: value })).toThrow(
    new RegExp(`^${name} must [^\n]+$`),
  );
});

test('the server stops with one line for each wrong setting', async () => {
  await expect(
    spawnServer({ url: '' }, { SECRET_KEY: 'short' }),
  ).rejects.toThrow(/^DATABASE_URL must .*\nSECRET_KEY must .*$/);
});

test('the server stops with one line when PostgreSQL is away', async () => {
  const url = `postgres://127.0.0.1:${await freePort()}/sidelight`;
  await expect(spawnServer({ url })).rejects.toThrow(
    /^PostgreSQL cannot be reached at DATABASE_URL: .*$/,
  );
});
