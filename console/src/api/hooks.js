import { notifications } from '@mantine/notifications';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { api, getAll } from './client.js';
import { queryClient, SESSION_PATH } from './queryClient.js';

const PAGE_SIZE = 50;

const RARELY_CHANGES = { staleTime: 60_000, retryOnMount: false };

/** GET one thing. `options` go to react-query. */
export const useResource = (path, params = {}, options = {}) =>
  useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...options,
  });

export const useTenant = () => useResource('/tenant', {}, RARELY_CHANGES);

export const useSession = () => useResource(SESSION_PATH, {}, RARELY_CHANGES);

/** The page of a list that `cursors` lead to, for <DataTable>. */
export const usePage = (path, params, { cursors, onTurn, ...options }) => {
  const query = useResource(
    path,
    { limit: PAGE_SIZE, ...params, cursor: cursors.at(-1) },
    { placeholderData: keepPreviousData, ...options },
  );
  const { items = [], nextCursor } = query.data ?? {};
  const settled = query.isSuccess && !query.isPlaceholderData;
  const previous = () => onTurn(cursors.slice(0, -1));
  const next = () => settled && onTurn([...cursors, nextCursor]);

  // Deleting the last row of a later page leads back to the one before it.
  const emptiedPage = settled && items.length === 0 ? cursors.length : 0;
  const goBack = useEffectEvent(previous);
  useEffect(() => {
    if (emptiedPage) {
      goBack();
    }
  }, [emptiedPage]);

  return {
    query,
    items,
    page: cursors.length + 1,
    previous: cursors.length > 0 ? previous : undefined,
    next: nextCursor ? next : undefined,
  };
};

/** One page of a list at a time. New `params` start again. */
export const useList = (path, params = {}, options = {}) => {
  const filter = JSON.stringify([path, params]);
  const [trail, setTrail] = useState({ filter, cursors: [] });
  return usePage(path, params, {
    cursors: trail.filter === filter ? trail.cursors : [],
    onTurn: cursors => setTrail({ filter, cursors }),
    ...options,
  });
};

/** Every item of a list, as an array: for pickers. */
export const useAll = (path, params = {}, options = {}) =>
  useQuery({
    queryKey: [path, params, 'all'],
    queryFn: ({ signal }) => getAll(path, { params, signal }),
    ...options,
  });

const notify = notice =>
  notifications.show({
    withBorder: true,
    closeButtonProps: { 'aria-label': i18next.t('close') },
    ...notice,
  });

/**
 * A write. Afterwards everything on screen is read again. `success` is a
 * message, or a function from the result to one. A failure is announced unless
 * the caller shows it itself (`inlineError`).
 */
export const useAction = (write, { success, inlineError = false } = {}) =>
  useMutation({
    mutationFn: input => write(input),
    onSuccess: async result => {
      await queryClient.invalidateQueries();
      if (success) {
        notify({
          color: 'green',
          message: typeof success === 'function' ? success(result) : success,
        });
      }
    },
    onError: ({ message }) => {
      if (!inlineError) {
        const title = i18next.t('failure.action');
        notify({ color: 'red', title, message, autoClose: 10_000 });
      }
    },
  });
