import { QueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY_COUNTS } from '../constants/persistedQueries';

const STALE_TIME_MS = 30000;
const RETRY_INTERVAL_MS = 15000;

/** The `refetchInterval` of a query that every screen needs, which must recover without a tap. */
export function getRetryInterval({ state }) {
  return state.status === 'error' && RETRY_INTERVAL_MS;
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: false },
      // The default mode pauses an offline mutation and sends it later, without a tap.
      mutations: { networkMode: 'always' },
    },
  });
  for (const keyRoot of Object.keys(PERSISTED_QUERY_COUNTS)) {
    queryClient.setQueryDefaults([keyRoot], { gcTime: Infinity });
  }
  return queryClient;
}
