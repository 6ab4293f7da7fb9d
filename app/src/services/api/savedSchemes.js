/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['SavedScheme'][], nextCursor: string | null }>} */
export function fetchSavedSchemes(apiClient, cursor) {
  return apiClient.get('/saved-schemes', { cursor });
}

/**
 * @param {Schemas['SavedSchemeInput']} scheme
 * @returns {Promise<Schemas['SavedScheme']>}
 */
export function createSavedScheme(apiClient, scheme) {
  return apiClient.post('/saved-schemes', scheme);
}

/**
 * @param {Partial<Schemas['SavedSchemeInput']>} changes
 * @returns {Promise<Schemas['SavedScheme']>}
 */
export function updateSavedScheme(apiClient, schemeId, changes) {
  return apiClient.patch(`/saved-schemes/${schemeId}`, changes);
}

export function deleteSavedScheme(apiClient, schemeId) {
  return apiClient.delete(`/saved-schemes/${schemeId}`);
}
