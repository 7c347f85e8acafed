import { tenantUrl } from '../../platform/settings.js';
import { ourMetadata } from '../protocols/saml.js';
import { readSamlKey } from './samlKey.js';

export const addSamlKeyRoutes = (app, context) => {
  const addDownload = (path, summary, type, write) =>
    app.get(path, {
      config: { access: ['public'] },
      schema: { tags: ['Sign-on settings'], summary, produces: [type] },
      async handler({ db, tenant }, reply) {
        const key = await readSamlKey(context, db);
        return reply
          .type(type)
          .send(write(tenantUrl(context.settings, tenant.slug), key));
      },
    });

  addDownload(
    '/auth/saml/metadata',
    'Read our SAML metadata',
    'application/samlmetadata+xml',
    ourMetadata,
  );
  addDownload(
    '/auth/saml/certificate',
    'Read the certificate that signs our SAML requests',
    'application/x-pem-file',
    (serverUrl, key) => key.certificate,
  );
};
