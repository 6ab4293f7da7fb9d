/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_PAGE_SIZE = 100;

/**
 * Reads every page, newest first.
 * @returns {Promise<Schemas['SavedFormula'][]>}
 */
export async function fetchAllSavedFormulas(apiClient) {
  const savedFormulas = [];
  let cursor = null;
  do {
    const page = await apiClient.get('/saved-formulas', { cursor, limit: MAX_PAGE_SIZE });
    savedFormulas.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return savedFormulas;
}

/**
 * @param {Schemas['SavedFormulaInput']} savedFormula
 * @returns {Promise<Schemas['SavedFormula']>}
 */
export function saveFormula(apiClient, savedFormula) {
  return apiClient.post('/saved-formulas', savedFormula);
}

export function deleteSavedFormula(apiClient, savedFormulaId) {
  return apiClient.delete(`/saved-formulas/${savedFormulaId}`);
}
