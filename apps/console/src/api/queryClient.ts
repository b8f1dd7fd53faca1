import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './client';
import { markSessionExpired, SESSION_ENDED_CODES } from './session';

const STALE_TIME_MS = 15_000;

export function createQueryClient(): QueryClient {
  function handleError(error: unknown) {
    if (hasErrorCode(error, ...SESSION_ENDED_CODES)) markSessionExpired(queryClient);
  }

  // networkMode "always" makes an offline call fail visibly; the default pauses it indefinitely.
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'network_error'),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
