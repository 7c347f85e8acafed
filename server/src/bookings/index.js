import { addReadRoutes } from './readRoutes.js';
import { releaseSweep } from './release.js';
import { addWriteRoutes } from './writeRoutes.js';

export default context => ({
  routes(app) {
    addReadRoutes(app, context);
    addWriteRoutes(app, context);
  },
  sweeps: [releaseSweep],
});
