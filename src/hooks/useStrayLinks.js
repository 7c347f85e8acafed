import { useEffect, useEffectEvent } from 'react';
import { showNotice } from '../components/common';
import { useDevice } from '../contexts/DeviceContext';
import {
  refuseLink,
  signInScreens,
  watchStrayLinks,
} from '../services/strayLinks';
import { useAdminErrorText } from './useAdminErrorText';
import { useDiagnostics } from './useDiagnostics';
import { useKiosk } from './useKiosk';

/** Refuses, on any screen, a sign-in link that is unasked or comes after the idle return. */
export const useStrayLinks = () => {
  const device = useDevice();
  const { isPaired, serverUrl } = useKiosk();
  const report = useDiagnostics();
  const errorText = useAdminErrorText();

  const refuse = useEffectEvent(link => {
    const lastTried = signInScreens.get(device)?.serverUrl ?? serverUrl;
    refuseLink(
      link,
      isPaired
        ? { device, serverUrl, report }
        : { device, serverUrl: lastTried },
    );
    const { title, help } = errorText('unexpected_link');
    showNotice(title, { description: help });
  });
  useEffect(() => watchStrayLinks(device, link => refuse(link)), [device]);
};
