import { fileURLToPath } from 'node:url';
import { storedPairing } from '../../dev/storedPairing.js';
import { createNetwork } from './network.js';

const WRITE_MS = 20;
const BOOT_MS = 20_000;

let app;

// The app's modules are written for a bundler, so Node cannot load them itself.
const loadApp = async () => {
  const { runnerImport } = await import('vite');
  const entry = new URL('../../src/store/createKiosk.js', import.meta.url);
  return (await runnerImport(fileURLToPath(entry))).module;
};

/** The app's real store on a simulated device. `kiosk` is null while it is off. */
export const createTablet = async ({ serverUrl, record, ...options }) => {
  const { name, timeline, ledger } = options;
  const { createKiosk } = await (app ??= loadApp());
  const { secret } = storedPairing({ serverUrl, kiosk: record });
  const disk = new Map();

  const tablet = {
    name,
    record,
    network: createNetwork(options),
    kiosk: null,
    clockError: 0,
    /** The power fails instead of the nth write from now. */
    writesLeft: Infinity,

    cutPower() {
      if (tablet.kiosk) {
        ledger.note('power cut', name);
        tablet.kiosk.stop();
        tablet.kiosk = null;
        timeline.timers.setTimeout(boot, BOOT_MS);
      }
    },
  };

  async function boot() {
    const write = async change => {
      await timeline.sleep(WRITE_MS);
      if (--tablet.writesLeft === 0) {
        tablet.cutPower();
      }
      return tablet.kiosk === kiosk ? change() : new Promise(() => {});
    };

    const kiosk = createKiosk({
      clock: { now: () => timeline.now() + tablet.clockError },
      timers: timeline.timers,
      network: tablet.network,
      secrets: { read: async () => secret },
      lifecycle: { onForeground: () => () => {} },
      info: { appVersion: 'simulated', batteryPct: async () => null },
      storage: {
        getItem: async key => disk.get(key) ?? null,
        removeItem: key => write(() => disk.delete(key)),
        setItem: (key, text) =>
          write(() => {
            disk.set(key, text);
            if (key === 'state') {
              ledger.stored(JSON.parse(text));
            }
          }),
      },
    });
    tablet.kiosk = kiosk;
    await kiosk.start();
  }

  await boot();
  return tablet;
};
