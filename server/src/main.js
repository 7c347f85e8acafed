import { buildServer } from './buildServer.js';
import { SetupError, readSettings } from './platform/settings.js';

try {
  const settings = readSettings(process.env);
  const app = await buildServer({ settings, clock: Date });
  await app.ready();
  await app
    .listen({ host: settings.host, port: settings.port })
    .catch(error => {
      throw new SetupError(`HOST and PORT cannot be used: ${error.message}.`);
    });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => app.close());
  }
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
