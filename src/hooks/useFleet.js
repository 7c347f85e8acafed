import { useMemo, useRef } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { listKiosks } from '../services/adminService';
import { adminKey, useAdminQuery } from './useAdminSession';
import { useLiveEvents } from './useLiveEvents';

const withEvent = (kiosks, { type, data }) => {
  const isIt = ({ id }) => id === data.id;
  switch (type) {
    case 'kiosk.changed':
      return kiosks.some(isIt)
        ? kiosks.map(kiosk => (isIt(kiosk) ? data : kiosk))
        : [...kiosks, data];
    case 'kiosk.removed':
      return kiosks.filter(kiosk => !isIt(kiosk));
    default:
      return kiosks;
  }
};

/** The tenant's kiosks, offline ones first, kept current over a socket. */
export const useFleet = session => {
  const queryClient = useQueryClient();
  const heardWhileReading = useRef(new Set()).current;

  // The list may be older than an event that overtakes it.
  const read = async (api, signal) => {
    const heard = [];
    heardWhileReading.add(heard);
    const kiosks = await listKiosks(api, signal).finally(() =>
      heardWhileReading.delete(heard),
    );
    return heard.reduce(withEvent, kiosks);
  };
  const { data, error, refetch } = useAdminQuery(session, 'fleet', read);

  const isLive = useLiveEvents({
    token: session.token,
    onResync: refetch,
    onEvent: event => {
      heardWhileReading.forEach(heard => heard.push(event));
      queryClient.setQueryData(
        adminKey('fleet'),
        kiosks => kiosks && withEvent(kiosks, event),
      );
    },
  });

  const kiosks = useMemo(
    () =>
      data && [
        ...data.filter(kiosk => !kiosk.online),
        ...data.filter(kiosk => kiosk.online),
      ],
    [data],
  );

  return { kiosks, error, refetch, isLive };
};
