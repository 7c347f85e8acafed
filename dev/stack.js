import { startServer } from '../server/test/support/server.js';
import { startCalendar } from './calendar/index.js';
import { createMovableClock } from './clock.js';
import { startIdentity } from './identity/index.js';
import { mountPreview } from './preview/serve.js';
import { startSpeech } from './speech/index.js';

/**
 * The real server with the kiosk preview, and the stand-ins beside it on
 * loopback. Without `previewDir` the preview is served from source.
 */
export const startStack = async ({ previewDir, env, prepare, ...options }) => {
  const clock = createMovableClock();
  const [identity, calendar, speech] = await Promise.all([
    startIdentity({ port: 0 }),
    startCalendar({ clock }),
    startSpeech({ port: 0 }),
  ]);
  const standIns = { identity, calendar, speech };
  const server = await startServer({
    ...options,
    clock,
    env: { SPEECH_URL: speech.url, ...env },
    calendarEndpoints: calendar.endpoints,
    async prepare(app) {
      await mountPreview(app, { builtDir: previewDir });
      await prepare?.(app, standIns);
    },
  });

  return {
    ...server,
    ...standIns,
    async close() {
      await server.close();
      await Promise.all(Object.values(standIns).map(each => each.close()));
    },
  };
};
