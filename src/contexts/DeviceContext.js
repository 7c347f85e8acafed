import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** The hardware that the entry point handed to <App>. */
export const useDevice = () => useContext(DeviceContext);
