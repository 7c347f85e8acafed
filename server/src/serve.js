import { buildServer } from './buildServer.js';
import { SetupError, readSettings } from './platform/settings.js';

const drain = app => {
  // Left alone, a connection stays open for a minute after its last answer.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  return app.close();
};

/** Runs the server from its environment until a signal tells it to drain. */
export const serve = async options => {
  try {
    const settings = readSettings(process.env);
    const { host, port } = settings;
    const app = await buildServer({ ...options, settings });
    await app.ready();
    for (const signal of ['SIGTERM', 'SIGINT']) {
      process.on(signal, () => drain(app));
    }
    await app.listen({ host, port, backlog: 4096 }).catch(error => {
      throw new SetupError(`HOST and PORT cannot be used: ${error.message}.`);
    });
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
};
