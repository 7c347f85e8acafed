import { useMutation } from '@tanstack/react-query';
import {
  changeKiosk,
  registerKiosk,
  removeKiosk,
} from '../services/adminService';
import { ApiError } from '../services/apiError';
import { spentSessions } from './useAdminSession';
import { useApi } from './useApi';
import { useKiosk } from './useKiosk';
import { usePairing } from './usePairing';

// What an admin does to this tablet. None of it is queued: it needs the server.

export const usePairKiosk = session => {
  const api = useApi(session);
  const { pair } = usePairing();
  return useMutation({
    mutationFn: async room => {
      const kiosk = await registerKiosk(api, room.id);
      spentSessions.add(session);
      await pair({ serverUrl: session.serverUrl, kiosk }).catch(error => {
        throw new ApiError({ code: 'not_stored', detail: error.message });
      });
    },
  });
};

export const useChangeKiosk = (session, { onError } = {}) => {
  const api = useApi(session);
  const { kioskId } = useKiosk();
  const { applyConfig } = usePairing();
  return useMutation({
    // One at a time, so that the last tap is the one that stays.
    scope: { id: 'kiosk' },
    onError,
    mutationFn: async change =>
      applyConfig(await changeKiosk(api, kioskId, change)),
  });
};

export const useUnpairKiosk = session => {
  const api = useApi(session);
  const { kioskId } = useKiosk();
  const { unpair } = usePairing();
  return useMutation({
    mutationFn: async () => {
      await removeKiosk(api, kioskId);
      spentSessions.add(session);
      await unpair();
    },
  });
};
