import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { MINUTE } from '@sidelight/rules';
import { fetchNearbyRooms } from '../services/nearbyService';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { NEARBY_KEY } from '../store/sync/startSync';
import { useApi } from './useApi';
import { useKiosk } from './useKiosk';

/** The site's free rooms, nearest first. Offline it asks nothing. */
export const useNearbyRooms = () => {
  const api = useApi();
  const roomId = useKiosk().room?.id;
  const isWanted = !useSelector(selectIsOffline) && Boolean(roomId);
  return useQuery({
    // A list that nobody keeps fresh is dropped, not shown again later.
    queryKey: [...NEARBY_KEY, roomId, isWanted],
    queryFn: ({ signal }) => fetchNearbyRooms(api, roomId, signal),
    enabled: isWanted,
    gcTime: 0,
    refetchInterval: MINUTE,
  });
};
