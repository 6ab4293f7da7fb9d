/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['OrderSummary'][], nextCursor: string | null }>} */
export function fetchOrders(apiClient, filter) {
  return apiClient.get('/orders', filter);
}

/** @returns {Promise<Schemas['Order']>} */
export function fetchOrder(apiClient, orderId) {
  return apiClient.get(`/orders/${encodeURIComponent(orderId)}`);
}

/**
 * @param {Schemas['OrderInput']} checkout
 * @returns {Promise<Schemas['Order']>}
 */
export function placeOrder(apiClient, idempotencyKey, checkout) {
  return apiClient.post('/orders', checkout, { 'Idempotency-Key': idempotencyKey });
}

/** @returns {Promise<Schemas['Order']>} */
export function cancelOrder(apiClient, orderId) {
  return apiClient.post(`/orders/${orderId}/cancel`);
}

/** @returns {Promise<Schemas['Reorder']>} */
export function addOrderToCart(apiClient, orderId) {
  return apiClient.post(`/orders/${orderId}/reorder`);
}
