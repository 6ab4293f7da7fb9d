/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FanDeck'][]>} */
export function fetchFanDecks(apiClient) {
  return apiClient.get('/fan-decks');
}

/** @returns {Promise<{ data: Schemas['Shade'][], etag?: string } | { isNotModified: true }>} */
export function fetchDeckShadesIfModified(apiClient, fanDeckId, etag) {
  return apiClient.getIfModified('/shades', { fanDeckId }, etag);
}

/** @returns {Promise<Schemas['Shade'][]>} */
export function fetchProductShades(apiClient, productId) {
  return apiClient.get('/shades', { productId });
}

/** @returns {Promise<Schemas['ShadeDetail']>} */
export function fetchShade(apiClient, shadeId) {
  return apiClient.get(`/shades/${encodeURIComponent(shadeId)}`);
}
