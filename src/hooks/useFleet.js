import { useMemo } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { listKiosks } from '../services/adminService';
import { useAdminQuery } from './useAdminSession';
import { useLiveEvents } from './useLiveEvents';

const EDITS = {
  'kiosk.changed': (kiosks, changed) =>
    kiosks.some(({ id }) => id === changed.id)
      ? kiosks.map(kiosk => (kiosk.id === changed.id ? changed : kiosk))
      : [...kiosks, changed],
  'kiosk.removed': (kiosks, gone) => kiosks.filter(({ id }) => id !== gone.id),
};

/** The tenant's kiosks, offline ones first, kept current over a socket. */
export const useFleet = session => {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useAdminQuery(session, 'fleet', listKiosks);

  const isLive = useLiveEvents({
    token: session.token,
    onResync: refetch,
    onEvent: event =>
      queryClient.setQueryData(
        ['admin', 'fleet'],
        kiosks => kiosks && EDITS[event.type]?.(kiosks, event.data),
      ),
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
