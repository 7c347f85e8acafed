import { backoff } from '../services/backoff';
import { wiped } from './createStore';
import { connectionChanged, connectionSlice } from './slices/connectionSlice';
import {
  configReceived,
  paired,
  toConfig,
  tokenAccepted,
  tokenRefused,
} from './slices/pairingSlice';
import { readCredentials } from './storedFormat';
import { startSync } from './sync/startSync';

/** Owns the device token, and the sync that runs on it. */
export const createPairing = kiosk => {
  const { device, store, queryClient, persistence, onTrouble } = kiosk;
  const presentConfig = () => store.getState().pairing.config;
  let credentials = null;
  let failedReads = 0;
  let sync = null;
  let reread = null;

  const disconnect = () => {
    device.timers.clearTimeout(reread);
    sync?.stop();
    sync = reread = null;
  };

  const connect = () => {
    if (credentials) {
      sync = startSync(kiosk, credentials, () => wipe('revoked'));
    } else if (failedReads > 0) {
      // Android's keystore can refuse for a while after boot.
      reread = device.timers.setTimeout(async () => {
        const found = await readSecret();
        if (reread !== null) {
          takeUp(found);
          connect();
        }
      }, backoff(failedReads));
    }
  };

  // Only the same tenant inherits the queue.
  const adopt = ({ serverUrl, config }) => {
    queryClient.clear();
    const former = presentConfig();
    if (former && former.tenant.id !== config.tenant.id) {
      store.dispatch(wiped());
    }
    store.dispatch(connectionChanged(connectionSlice.getInitialState()));
    store.dispatch(paired({ serverUrl, config }));
  };

  async function readSecret() {
    try {
      const text = await device.secrets.read();
      const found = text ? readCredentials(text) : null;
      failedReads = 0;
      return found;
    } catch {
      if (++failedReads === 1) {
        onTrouble('storage_damaged', 'Could not read the stored device token');
      }
      return null;
    }
  }

  function takeUp(found) {
    credentials = found;
    if (!found && presentConfig()) {
      store.dispatch(tokenRefused('unknown_token'));
    } else if (found && found.config.id !== presentConfig()?.id) {
      adopt(found);
    } else if (found) {
      store.dispatch(tokenAccepted());
    }
  }

  async function wipe(reason) {
    disconnect();
    credentials = null;
    store.dispatch(wiped());
    store.dispatch(tokenRefused(reason));
    queryClient.clear();
    await persistence.flush();
    // A token that cannot be erased is revoked, and goes at the next start.
    await Promise.allSettled([device.secrets.clear()]);
  }

  return {
    connect,
    disconnect,
    getApi: () => sync?.api ?? null,
    send: () => sync?.send(),

    restore: async () => takeUp(await readSecret()),

    /** `record` is the answer to POST /kiosks. Throws if it cannot be stored. */
    async pair({ serverUrl, kiosk: record }) {
      const { deviceToken } = record;
      const next = { serverUrl, deviceToken, config: toConfig(record) };
      await device.secrets.write(JSON.stringify(next));
      disconnect();
      credentials = next;
      if (!presentConfig()) {
        // Whatever damaged storage left behind belongs to no known tenant.
        store.dispatch(wiped());
      }
      adopt(next);
      connect();
      await persistence.flush();
    },

    unpair: () => wipe(null),

    applyConfig(record) {
      const present = presentConfig();
      if (
        present?.id === record.id &&
        present.configVersion < record.configVersion
      ) {
        store.dispatch(configReceived(toConfig(record)));
        sync.refresh();
      }
    },
  };
};
