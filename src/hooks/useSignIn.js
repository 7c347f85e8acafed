import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { createSignIn } from '../services/signInFlow';
import { useApi } from './useApi';
import { useDiagnostics } from './useDiagnostics';
import { useKiosk } from './useKiosk';

/** One admin sign-in, for as long as the screen is open. See signInFlow. */
export const useSignIn = ({ tenant, initialError, onSignedIn }) => {
  const device = useDevice();
  const { isPaired, kioskId } = useKiosk();
  const api = useApi({ serverUrl: tenant.serverUrl });
  const kioskApi = useApi();
  const report = useDiagnostics();
  const [progress, setProgress] = useState({ error: initialError });

  const [flow] = useState(() =>
    createSignIn({
      device,
      api,
      tenant,
      kiosk: isPaired ? { id: kioskId, api: kioskApi, report } : null,
      onProgress: setProgress,
    }),
  );
  const finish = useEffectEvent(onSignedIn);
  useEffect(() => flow.open(session => finish(session)), [flow]);

  const { startInBrowser, startOnPhone, cancel } = flow;
  return { ...progress, startInBrowser, startOnPhone, cancel };
};
