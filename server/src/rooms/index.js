import { addNearbyRoute } from './nearbyRoute.js';
import { addRoomRoutes } from './roomRoutes.js';
import { addSiteRoutes } from './siteRoutes.js';

export default context => ({
  routes(app) {
    addSiteRoutes(app);
    addRoomRoutes(app, context);
    addNearbyRoute(app, context);
  },
});
