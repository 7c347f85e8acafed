import { LANGUAGES } from '@sidelight/rules';
import { reconfigureKiosks } from '../kiosks/kiosks.js';
import { audit } from '../platform/audit.js';
import * as is from '../platform/schemas.js';
import { tenantUrl } from '../platform/settings.js';
import { selectBrowserSignIn } from '../sign-in/settings/settingsStore.js';

const tags = ['Tenant'];
const descriptor = is.object({
  product: is.oneOf(['sidelight']),
  id: is.uuid,
  name: is.string,
  serverUrl: is.string,
  defaultLanguage: is.oneOf(LANGUAGES),
  timezone: is.string,
  signInUrl: is.string,
  browserSignIn: {
    ...is.boolean,
    description: 'False when tablets may offer only sign-in by phone.',
  },
  speechAvailable: is.boolean,
});

export default ({ settings }) => {
  const describe = async ({ db }) => {
    const [[tenant], [signIn]] = await db.read(sql => [
      sql`select * from tenants`,
      selectBrowserSignIn(sql),
    ]);
    const serverUrl = tenantUrl(settings, tenant.slug);
    return {
      ...tenant,
      ...signIn,
      product: 'sidelight',
      serverUrl,
      signInUrl: `${serverUrl}/auth/start`,
      speechAvailable: Boolean(settings.speechUrl),
    };
  };

  return {
    routes(app) {
      app.get('/tenant', {
        config: { access: ['public'] },
        schema: {
          tags,
          summary: 'Describe the tenant',
          response: { 200: descriptor },
        },
        handler: describe,
      });

      app.patch('/tenant', {
        config: { access: ['consoleAdmin'] },
        schema: {
          tags,
          summary: "Change the tenant's name or default language",
          body: is.changes({
            name: is.name,
            defaultLanguage: is.oneOf(LANGUAGES),
          }),
          response: { 200: descriptor },
        },
        async handler(request) {
          await request.db.transact(async tx => {
            const [{ name }] = await tx`
              update tenants set ${tx(request.body)} returning name`;
            await reconfigureKiosks(tx, tx`true`);
            await audit(tx, request, 'tenant.changed', name, request.body);
          });
          return describe(request);
        },
      });
    },
  };
};
