import { onRefusal } from '../refusal.js';
import { verifyResponse } from './saml.js';
import { parseMetadata } from './samlMetadata.js';

const tasks = { parseMetadata, verifyResponse };

// An error's class does not survive the trip between threads, so a refusal goes as data.
export default ([task, ...args]) =>
  (async () => ({ value: await tasks[task](...args) }))().catch(
    onRefusal(({ code, message }) => ({ refusal: [code, message] })),
  );
