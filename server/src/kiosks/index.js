import { addFleetRoutes } from './fleetRoutes.js';
import { offlineSweep } from './health.js';
import { addHeartbeatRoute } from './heartbeatRoute.js';
import { addKioskRoutes } from './kioskRoutes.js';

export default context => ({
  routes(app) {
    addKioskRoutes(app, context);
    addFleetRoutes(app, context);
    addHeartbeatRoute(app, context);
  },
  sweeps: [offlineSweep],
  retention: [{ table: 'diagnostic_events', column: 'at', days: 30 }],
});
