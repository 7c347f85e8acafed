import { createProviderCache } from './accounts.js';
import { addConnectionRoutes } from './connectionRoutes.js';
import { addLinkRoutes } from './linkRoutes.js';
import { createCaldavThreads } from './providers/caldavThreads.js';
import { addStatusRoutes } from './statusRoutes.js';
import { createEngine } from './sync/engine.js';
import { IS_UNLEASED } from './sync/leases.js';
import { followRoom, queuePush } from './sync/listeners.js';

export default shared => {
  const threads = createCaldavThreads();
  const providerFor = createProviderCache(shared, threads);
  const context = { ...shared, providerFor };
  const engine = createEngine(context);
  return {
    routes(app) {
      addConnectionRoutes(app, context);
      addLinkRoutes(app, context);
      addStatusRoutes(app, { ...context, engine });
    },
    listeners: [queuePush, followRoom(context.clock)],
    tasks: { calendarPush: engine.wake },
    sweeps: [
      {
        due: { table: 'calendar_rooms', column: 'due_at', where: IS_UNLEASED },
        run: engine.wake,
      },
    ],
    stop: () => engine.stop().then(threads.close),
  };
};
