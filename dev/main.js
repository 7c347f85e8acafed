import { fileURLToPath } from 'node:url';
import { SetupError } from '../server/src/platform/settings.js';
import { buildConsole } from './buildConsole.js';
import { ensureDatabase } from './database.js';
import { ORGANISATIONS } from './demo/organisations.js';
import { seed } from './demo/seed.js';
import { startStack } from './stack.js';
import { addSwitchRoutes } from './switchRoutes.js';

const PORT = process.env.PORT || '8080';
const consoleDir = fileURLToPath(new URL('dist/console', import.meta.url));

const describe = ({ url, identity }) => ({
  tenants: ORGANISATIONS.map(({ name, slug }) => ({
    name,
    serverUrl: `${url}/t/${slug}`,
    consoleUrl: `${url}/t/${slug}/console`,
  })),
  logins: Object.entries(identity.logins).map(([role, login]) => ({
    ...login,
    role,
  })),
});

const announce = stack => {
  const { tenants, logins } = describe(stack);
  const line = (label, text) => `  ${label.padEnd(16)}${text}`;
  const lines = [
    '\nSidelight is running.',
    line('Tablet preview', `${stack.url}/kiosk/`),
    line('Room calendars', stack.calendar.url),
    ...tenants.flatMap(({ name, serverUrl, consoleUrl }) => [
      `\n${name}`,
      line('Server address', serverUrl),
      line('Console', consoleUrl),
      line('Desk page', `${serverUrl}/desk`),
    ]),
    '\nTest logins',
    ...logins.map(({ role, email, password }) =>
      line(role, `${email}  password: ${password}`),
    ),
  ];
  console.log(`${lines.join('\n')}\n`);
};

try {
  const database = { url: await ensureDatabase('sidelight_dev') };
  const consoleBuild = await buildConsole(consoleDir, { watch: true });
  const stack = await startStack({
    database,
    consoleDir,
    env: { PORT },
    prepare: (app, { speech }) =>
      addSwitchRoutes(app, { speech, describe: () => describe(stack) }),
  });
  await seed(stack);
  announce(stack);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.all([stack.close(), consoleBuild.close()]);
      process.exit();
    });
  }
} catch (error) {
  if (error.code === 'EADDRINUSE') {
    console.error(`Port ${PORT} is in use. Set PORT to another.`);
  } else {
    console.error(error instanceof SetupError ? error.message : error);
  }
  process.exit(1);
}
