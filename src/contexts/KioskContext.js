import { createContext, useContext } from 'react';

export const KioskContext = createContext(null);

/** What `createKiosk` made. Screens reach it through the hooks. */
export const useKioskContext = () => useContext(KioskContext);
