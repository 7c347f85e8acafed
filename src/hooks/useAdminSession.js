import { useEffect, useEffectEvent } from 'react';
import { useQuery } from '@tanstack/react-query';
import { getSession, revokeSession } from '../services/authService';
import { useApi } from './useApi';

/** Sessions that the server has ended itself, by pairing or unpairing. */
export const spentSessions = new WeakSet();

export const adminKey = name => ['admin', name];

/** What an admin read is dropped with the last screen that shows it. */
export const useAdminQuery = (session, name, read) => {
  const api = useApi(session);
  return useQuery({
    queryKey: adminKey(name),
    queryFn: ({ signal }) => read(api, signal),
    gcTime: 0,
  });
};

/**
 * Makes the calling screen the owner of `{ serverUrl, token }`: however the
 * screen is left, the session is revoked. Returns who is signed in.
 */
export const useAdminSession = session => {
  const api = useApi(session);
  useEffect(
    () => () => {
      if (!spentSessions.has(session)) {
        revokeSession(api);
      }
    },
    [api, session],
  );
  const { data } = useAdminQuery(session, 'session', getSession);
  return data?.email ?? data?.name;
};

/** Calls `onEnded` once one of `errors` shows that the session expired or was revoked. */
export const useSessionEnd = (errors, onEnded) => {
  const hasEnded = errors.some(error => error?.code === 'unauthorized');
  const end = useEffectEvent(onEnded);
  useEffect(() => {
    if (hasEnded) {
      end();
    }
  }, [hasEnded]);
};
