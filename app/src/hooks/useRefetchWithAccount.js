import { useCallback } from 'react';
import { useAccount } from './useAccount';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/**
 * Keeps a query consistent with the account's balance and unread count by refetching both whenever
 * the screen gains focus. Returns the same refetch for pull to refresh.
 */
export function useRefetchWithAccount({ refetch: refetchQuery }) {
  const { refetch: refetchAccount } = useAccount();
  const refetch = useCallback(
    async (options) => {
      const results = await Promise.all([refetchQuery(options), refetchAccount(options)]);
      return results.find((result) => result.isError) ?? results[0];
    },
    [refetchQuery, refetchAccount],
  );
  useRefetchOnFocus({ refetch });
  return refetch;
}
