import { useMemo } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useKioskContext } from '../contexts/KioskContext';
import { createApiClient } from '../services/apiClient';
import { useKiosk } from './useKiosk';

/**
 * The client for the paired server. Given an admin's `token` or another
 * `serverUrl`, it is one that does not carry the device token.
 */
export const useApi = options => {
  const device = useDevice();
  const { pairing } = useKioskContext();
  const kiosk = useKiosk();
  const { serverUrl = kiosk.serverUrl, token } = options ?? {};
  const isOwn = !options;
  const other = useMemo(
    () => (isOwn ? null : createApiClient({ device, serverUrl, token })),
    [isOwn, device, serverUrl, token],
  );
  return other ?? pairing.getApi();
};
