import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  deleteSavedFormula,
  fetchAllSavedFormulas,
  saveFormula,
} from '../services/api/savedFormulas';
import { hasRecipeChanged } from '../utils/recipes';
import { getShownFormula, invalidateFormulas } from './useFormula';

const SAVED_FORMULAS_KEY = ['savedFormulas'];
// A refetch reads every page, so it does not run each time the app returns to the foreground.
const STALE_TIME_MS = 15 * 60 * 1000;

/** The whole list is kept on the phone, so that any recipe can be found and read offline. */
export function useSavedFormulas(options) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: SAVED_FORMULAS_KEY,
    queryFn: () => fetchAllSavedFormulas(apiClient),
    staleTime: STALE_TIME_MS,
    ...options,
  });
}

/** `data` is null when the account has no saved formula with this id. */
export function useSavedFormula(savedFormulaId) {
  return useSavedFormulas({
    enabled: Boolean(savedFormulaId),
    select: (savedFormulas) => savedFormulas.find(({ id }) => id === savedFormulaId) ?? null,
  });
}

/** `updateList(savedFormulas, result)` shows the change without waiting for the refetch. */
function useSavedFormulaMutation(mutationFn, updateList) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(result) {
      await queryClient.cancelQueries({ queryKey: SAVED_FORMULAS_KEY });
      queryClient.setQueryData(SAVED_FORMULAS_KEY, (list) => list && updateList(list, result));
    },
    // A request without a response may have succeeded.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: SAVED_FORMULAS_KEY });
    },
  });
}

function omitById(savedFormulas, savedFormulaId) {
  return savedFormulas.filter(({ id }) => id !== savedFormulaId);
}

export function useSaveFormula() {
  const { apiClient, queryClient } = useServices();

  /** The server saves today's recipe, which may be newer than the one on screen. */
  async function saveCurrentRecipe(input) {
    const savedFormula = await saveFormula(apiClient, input);
    const shownFormula = getShownFormula(queryClient);
    if (shownFormula && hasRecipeChanged(savedFormula.recipe, shownFormula)) {
      invalidateFormulas(queryClient);
    }
    return savedFormula;
  }

  return useSavedFormulaMutation(
    saveCurrentRecipe,
    // Saving the same recipe under the same label returns the existing row.
    (savedFormulas, savedFormula) => [savedFormula, ...omitById(savedFormulas, savedFormula.id)],
  );
}

export function useDeleteSavedFormula() {
  const { apiClient } = useServices();
  return useSavedFormulaMutation(async (savedFormulaId) => {
    await deleteSavedFormula(apiClient, savedFormulaId);
    return savedFormulaId;
  }, omitById);
}
