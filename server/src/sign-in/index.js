import { addBrowserRoutes } from './browserRoutes.js';
import { addTokenRoute } from './codes.js';
import { addApproverRoutes } from './phone/approverRoutes.js';
import { addTabletRoutes } from './phone/tabletRoutes.js';
import { createXmlThread } from './protocols/xmlThread.js';
import { addSessionRoutes } from './sessionRoutes.js';
import { addSamlKeyRoutes } from './settings/samlKeyRoutes.js';
import { addSettingsRoutes } from './settings/settingsRoutes.js';
import { addSetupRoute } from './settings/setupLink.js';

const keep = (table, column, days) => ({ table, column, days, realTime: true });

export default shared => {
  const context = { ...shared, xmlThread: createXmlThread() };
  return {
    async routes(app) {
      await addBrowserRoutes(app, context);
      addTokenRoute(app);
      addTabletRoutes(app, context);
      addApproverRoutes(app, context);
      addSessionRoutes(app);
      addSetupRoute(app);
      addSettingsRoutes(app, context);
      addSamlKeyRoutes(app, context);
    },
    retention: [
      keep('sign_in_attempts', 'started_at', 1 / 24),
      keep('sign_in_codes', 'expires_at', 0),
      keep('phone_approvals', 'expires_at', 0),
      keep('credentials', 'expires_at', 1),
    ],
    stop: context.xmlThread.close,
  };
};
