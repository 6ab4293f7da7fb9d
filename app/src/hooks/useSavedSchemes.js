import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  createSavedScheme,
  deleteSavedScheme,
  fetchSavedSchemes,
  updateSavedScheme,
} from '../services/api/savedSchemes';
import { PAGED_QUERY_OPTIONS } from '../utils/paging';

const SAVED_SCHEMES_KEY = ['savedSchemes'];

/** Newest first. */
export function useSavedSchemes() {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: SAVED_SCHEMES_KEY,
    queryFn: ({ pageParam }) => fetchSavedSchemes(apiClient, pageParam),
  });
}

function useSchemeMutation(mutationFn) {
  const queryClient = useQueryClient();
  // A request without a response may have succeeded, so a failure also refetches the list.
  const onSettled = () => queryClient.invalidateQueries({ queryKey: SAVED_SCHEMES_KEY });
  return useMutation({ mutationFn, onSettled });
}

/** Updates the scheme with `id`, or creates one without it. */
export function useSaveScheme() {
  const { apiClient } = useServices();
  return useSchemeMutation(({ id, ...scheme }) =>
    id ? updateSavedScheme(apiClient, id, scheme) : createSavedScheme(apiClient, scheme),
  );
}

export function useDeleteScheme() {
  const { apiClient } = useServices();
  return useSchemeMutation((schemeId) => deleteSavedScheme(apiClient, schemeId));
}
