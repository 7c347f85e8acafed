import { addImportRoutes } from '../imports/importRoutes.js';
import { addNearbyRoute } from './nearbyRoute.js';
import { roomColumns } from './roomColumns.js';
import { addRoomRoutes } from './roomRoutes.js';
import { saveRoom } from './saveRoom.js';
import { addSiteRoutes } from './siteRoutes.js';

export default context => ({
  async routes(app) {
    addSiteRoutes(app);
    addRoomRoutes(app, context);
    addNearbyRoute(app, context);
    await addImportRoutes(app, {
      path: '/rooms/import',
      thing: 'room',
      tags: ['Rooms'],
      table: 'rooms',
      columns: roomColumns,
      save: (tx, changes, before) =>
        saveRoom(tx, { before, changes, now: context.clock.now() }),
    });
  },
});
