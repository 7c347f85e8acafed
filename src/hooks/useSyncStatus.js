import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOffline } from '../store/slices/connectionSlice';

const selectSyncStatus = state => ({
  isOnline: !selectIsOffline(state),
  isSuspended: state.connection.status === 'suspended',
  // Either the server cannot read the calendar, or we cannot read the server.
  calendarStale: state.sync.calendarStale || state.connection.isRefreshFailing,
  queue: state.queue,
});

export const useSyncStatus = () => useSelector(selectSyncStatus, shallowEqual);
