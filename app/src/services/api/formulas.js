/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Formula']>} */
export function fetchFormula(apiClient, { shadeId, productId, packSizeId }) {
  return apiClient.get('/formula', { shadeId, productId, packSizeId });
}
