import { useKioskContext } from '../contexts/KioskContext';

/** `report(type, message)` stores an event for the next heartbeat. */
export const useDiagnostics = () => useKioskContext().report;
