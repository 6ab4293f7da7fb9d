import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { fetchFormula } from '../services/api/formulas';
import { useIsOffline } from './useIsOffline';
import { invalidateShade } from './useShade';

const FORMULA_KEY = ['formula'];

/** The formula on the screen in front, if there is one. */
export function getShownFormula(queryClient) {
  const [[, formula] = []] = queryClient.getQueriesData({ queryKey: FORMULA_KEY, type: 'active' });
  return formula;
}

export function invalidateFormulas(queryClient) {
  queryClient.invalidateQueries({ queryKey: FORMULA_KEY });
}

function getStatus(query, isOffline) {
  if (isOffline) return 'offline';
  if (query.fetchStatus !== 'idle' || query.isPending || query.isPlaceholderData) return 'loading';
  if (query.error?.code === 'formula_not_available') return 'withdrawn';
  return query.isError ? 'error' : 'live';
}

/**
 * The formula for `ids`: `{ shadeId, productId, packSizeId }`.
 * - `status` is "live", "loading", "offline", "withdrawn" or "error".
 * - `formula` stays readable after a failed refetch. Read prices only from `liveFormula`.
 * - `previousFormula` belongs to the previous `ids`, and holds the layout while loading.
 */
export function useFormula(ids) {
  const { apiClient, queryClient } = useServices();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: [...FORMULA_KEY, ids],
    queryFn: () => fetchFormula(apiClient, ids),
    // A stale query is fetching from the render that enables it, so an old price never flashes.
    enabled: Boolean(ids.packSizeId) && isFocused && !isOffline,
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const status = getStatus(query, isOffline);

  // The shade's products reload afterwards. Until then the message stays on the withdrawn product.
  const isWithdrawn = status === 'withdrawn';
  useEffect(() => {
    if (!isWithdrawn) return undefined;
    return () => invalidateShade(queryClient, ids.shadeId);
  }, [isWithdrawn, queryClient, ids.shadeId]);

  return {
    status,
    formula: query.isPlaceholderData || status === 'withdrawn' ? undefined : query.data,
    liveFormula: status === 'live' ? query.data : undefined,
    previousFormula: query.isPlaceholderData && status === 'loading' ? query.data : undefined,
    checkedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
  };
}
