/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Cart']>} */
export function fetchCart(apiClient) {
  return apiClient.get('/cart');
}

/**
 * @param {Schemas['CartInput']} cart
 * @returns {Promise<Schemas['Cart']>}
 */
export function replaceCart(apiClient, cart) {
  return apiClient.put('/cart', cart);
}
