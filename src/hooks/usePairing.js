import { useKioskContext } from '../contexts/KioskContext';

/** pair({ serverUrl, kiosk }), unpair() and applyConfig(kiosk). */
export const usePairing = () => useKioskContext().pairing;
