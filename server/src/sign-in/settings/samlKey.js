import { addYears } from 'date-fns/addYears';
import selfsigned from 'selfsigned';
import { tenantUrl } from '../../platform/settings.js';
import { ourMetadata } from '../protocols/saml.js';

const PURPOSE = 'SAML signing key';

const createKey = async ({ secrets }, db) => {
  const pems = await selfsigned.generate(
    [{ name: 'commonName', value: 'Sidelight' }],
    {
      algorithm: 'sha256',
      notAfterDate: addYears(new Date(), 20),
      extensions: [{ name: 'keyUsage', digitalSignature: true }],
    },
  );
  // If another process got there first, this returns its key.
  const [key] = await db.transact(
    tx => tx`
      insert into saml_keys (certificate, sealed_private_key)
      values (${pems.cert}, ${secrets.seal(db.tenantId, PURPOSE, pems.private)})
      on conflict (tenant_id) do update set certificate = saml_keys.certificate
      returning *`,
  );
  return key;
};

/** The tenant's key for signing requests, made on first use. */
export const readSamlKey = async (context, db) => {
  const [stored] = await db.read(sql => sql`select * from saml_keys`);
  const { certificate, sealedPrivateKey } =
    stored ?? (await createKey(context, db));
  return {
    certificate,
    privateKey: context.secrets.open(db.tenantId, PURPOSE, sealedPrivateKey),
  };
};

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
