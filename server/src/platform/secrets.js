import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const TAG = { authTagLength: 16 };

export const randomToken = () => randomBytes(32).toString('base64url');
export const sha256 = text => hash('sha256', text, 'base64url');

/**
 * Every tenant and purpose has a key of its own, so a sealed value opens, and a
 * signature holds, only where it was made.
 */
export const createSecrets = secretKey => {
  const keyFor = (...scope) =>
    Buffer.from(hkdfSync('sha256', secretKey, '', scope.join(':'), 32));

  return {
    fingerprint: keyFor('fingerprint').toString('base64url'),

    seal(tenantId, purpose, text) {
      const iv = randomBytes(12);
      const key = keyFor('seal', tenantId, purpose);
      const cipher = createCipheriv(CIPHER, key, iv, TAG);
      const body = Buffer.concat([cipher.update(text), cipher.final()]);
      return [iv, cipher.getAuthTag(), body]
        .map(part => part.toString('base64url'))
        .join('.');
    },

    open(tenantId, purpose, sealed) {
      const [iv, tag, body] = sealed
        .split('.')
        .map(part => Buffer.from(part, 'base64url'));
      const key = keyFor('seal', tenantId, purpose);
      const cipher = createDecipheriv(CIPHER, key, iv, TAG).setAuthTag(tag);
      return Buffer.concat([cipher.update(body), cipher.final()]).toString();
    },

    sign: (tenantId, purpose, text) =>
      createHmac('sha256', keyFor('sign', tenantId, purpose))
        .update(text)
        .digest('base64url'),
  };
};
