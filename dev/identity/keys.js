import { createPrivateKey, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import selfsigned from 'selfsigned';

export const createSigningKey = async ({ days = 365 } = {}) => {
  const { private: privateKey, cert: certificate } = await selfsigned.generate(
    [{ name: 'commonName', value: 'Local identity provider' }],
    { algorithm: 'sha256', notAfterDate: addDays(new Date(), days) },
  );
  const jwk = createPrivateKey(privateKey).export({ format: 'jwk' });
  return { privateKey, certificate, jwk: { ...jwk, kid: randomUUID() } };
};
