import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { fetchShade } from '../services/api/catalogue';

function getShadeKey(shadeId) {
  return ['shade', shadeId];
}

export function invalidateShade(queryClient, shadeId) {
  queryClient.invalidateQueries({ queryKey: getShadeKey(shadeId) });
}

function createShadeOptions(apiClient, shadeId) {
  return { queryKey: getShadeKey(shadeId), queryFn: () => fetchShade(apiClient, shadeId) };
}

/** The shade with `fanDeckName` and the `products` that have a formula for it. */
export function useShade(shadeId, options) {
  const { apiClient } = useServices();
  return useQuery({ ...createShadeOptions(apiClient, shadeId), ...options });
}

/** Returns `prefetchShade(shadeId)`. */
export function useShadePrefetch() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (shadeId) => queryClient.prefetchQuery(createShadeOptions(apiClient, shadeId)),
    [apiClient, queryClient],
  );
}
