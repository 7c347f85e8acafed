import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../contexts/DeviceContext';
import { createApiClient } from '../services/apiClient';
import { ApiError } from '../services/apiError';
import { getTenant } from '../services/authService';
import { readServerAddress } from '../utils/serverAddress';
import { useApi } from './useApi';

/** Finds the tenant at a typed address. */
export const useTenantLookup = () => {
  const device = useDevice();
  return useMutation({
    mutationFn: async typed => {
      const { serverUrl, refusal } = readServerAddress(typed, device);
      if (refusal) {
        throw new ApiError({ code: refusal });
      }
      return getTenant(createApiClient({ device, serverUrl }), serverUrl);
    },
  });
};

/** Read afresh each time: the tenant may have changed its sign-on. */
export const useTenantDescriptor = serverUrl => {
  const api = useApi({ serverUrl });
  return useQuery({
    queryKey: ['tenant', serverUrl],
    queryFn: () => getTenant(api, serverUrl),
    gcTime: 0,
  });
};
