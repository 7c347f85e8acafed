import { saveRoom } from '../rooms/saveRoom.js';
import { addImportRoutes } from './importRoutes.js';
import { roomColumns } from './roomColumns.js';

export default ({ clock }) => ({
  routes: app =>
    addImportRoutes(app, {
      path: '/rooms/import',
      thing: 'room',
      tags: ['Rooms'],
      table: 'rooms',
      columns: roomColumns,
      save: (tx, changes, before) =>
        saveRoom(tx, { before, changes, now: clock.now() }),
    }),
});
