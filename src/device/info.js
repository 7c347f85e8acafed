import { getBatteryLevel, getVersion } from 'react-native-device-info';

export const info = {
  appVersion: getVersion(),
  // A panel without a battery reports 0 or less, which is not a flat battery.
  batteryPct: async () => {
    const level = await getBatteryLevel().catch(() => 0);
    return level > 0 && level <= 1 ? Math.round(level * 100) : null;
  },
};
