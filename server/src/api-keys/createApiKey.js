import { audit } from '../platform/audit.js';
import { issueCredential } from '../platform/credentials.js';

export const createApiKey = async (tx, by, { name, readOnly = false }) => {
  const { id, createdAt, token } = await issueCredential(tx, {
    kind: readOnly ? 'readOnlyKey' : 'apiKey',
    name,
  });
  await audit(tx, by, 'apiKey.created', name, { readOnly });
  return { id, name, readOnly, createdAt, key: token };
};
