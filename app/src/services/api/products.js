/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Product'][]>} */
export function fetchProducts(apiClient) {
  return apiClient.get('/products');
}
