import { addYears } from 'date-fns/addYears';
import selfsigned from 'selfsigned';

const SECRET_PURPOSE = 'SAML signing key';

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
      values (${pems.cert}, ${secrets.seal(
      db.tenantId,
      SECRET_PURPOSE,
      pems.private,
    )})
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
    privateKey: context.secrets.open(
      db.tenantId,
      SECRET_PURPOSE,
      sealedPrivateKey,
    ),
  };
};
