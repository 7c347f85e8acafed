import { useSelector } from 'react-redux';

/** When the schedule was last known to be right, in ms; null if never. */
export const useLastSync = () => useSelector(state => state.sync.lastSyncAt);
