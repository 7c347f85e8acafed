import { placeColumns } from '../imports/columns.js';
import { addImportRoutes } from '../imports/importRoutes.js';
import { addConfirmRoute } from './confirmRoute.js';
import { addDeskRoutes } from './deskRoutes.js';
import { addEmployeeRoutes } from './employeeRoutes.js';
import { saveDesk } from './saveDesk.js';
import { addSearchRoutes } from './searchRoutes.js';

export default context => ({
  async routes(app) {
    addDeskRoutes(app, context);
    addSearchRoutes(app, context);
    addEmployeeRoutes(app, context);
    addConfirmRoute(app, context);
    await addImportRoutes(app, {
      path: '/desks/import',
      thing: 'desk',
      tags: ['Desks'],
      table: 'desks',
      columns: placeColumns('desk'),
      save: (tx, changes, before) => saveDesk(tx, { before, changes }),
    });
  },
  retention: [{ table: 'desk_bookings', column: 'dated_at', days: 30 }],
});
