import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SESSION_PATH = '/auth/session';

// The shell watches the session, and shows the sign-in page once it has ended.
const recheckSession = error => {
  if (error.status === 401) {
    queryClient.invalidateQueries({ queryKey: [SESSION_PATH] });
  }
};

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) =>
      query.queryKey[0] !== SESSION_PATH && recheckSession(error),
  }),
  mutationCache: new MutationCache({ onError: recheckSession }),
  defaultOptions: {
    // Offline, fail with a message rather than wait in silence.
    mutations: { networkMode: 'always' },
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error.code === 'unreachable',
    },
  },
});
