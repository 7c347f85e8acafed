import { CALENDAR_ACCOUNTS } from '@sidelight/rules';
import { LRUCache } from 'lru-cache';
import { invalid } from '../platform/problems.js';
import { requireUsableUrl } from '../platform/usableUrl.js';
import { createProvider } from './providers/index.js';

const SECRET_PURPOSE = 'calendar';

const checkFields = ({ provider, ...given }) => {
  const names = Object.keys(CALENDAR_ACCOUNTS[provider].fields);
  if (String(Object.keys(given).sort()) !== String(names.toSorted())) {
    throw invalid(`A ${provider} account has exactly ${names.join(', ')}.`);
  }
};

/** The row for an account as it was sent, with its secret sealed. */
export const toConnection = ({ secrets, outbound }, tenantId, account) => {
  checkFields(account);
  const { secret: secretField } = CALENDAR_ACCOUNTS[account.provider];
  const { provider, [secretField]: secret, ...settings } = account;
  if (settings.url) {
    requireUsableUrl(outbound, settings.url);
  }
  return {
    tenantId,
    provider,
    name:
      settings.directoryId ?? settings.userEmail ?? new URL(settings.url).host,
    settings,
    sealedSecret: secrets.seal(tenantId, SECRET_PURPOSE, secret),
  };
};

/** Keeps each connection's provider, and so its token, until it is saved anew. */
export const createProviderCache = (context, threads) => {
  const providers = new LRUCache({
    max: 5000,
    memoMethod(_key, _stale, { context: connection }) {
      const { tenantId, provider, settings, sealedSecret } = connection;
      const secret = context.secrets.open(
        tenantId,
        SECRET_PURPOSE,
        sealedSecret,
      );
      return createProvider(
        { provider, ...settings, [CALENDAR_ACCOUNTS[provider].secret]: secret },
        { ...context, onThread: threads.forTenant(tenantId) },
      );
    },
  });
  return connection =>
    providers.memo(connection.tenantId + connection.sealedSecret, {
      context: connection,
    });
};
