/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Gift'][]>} */
export function fetchGifts(apiClient) {
  return apiClient.get('/gifts');
}

/** @returns {Promise<{ items: Schemas['Redemption'][], nextCursor: string | null }>} */
export function fetchRedemptions(apiClient, filter) {
  return apiClient.get('/redemptions', filter);
}

/** @returns {Promise<Schemas['Redemption']>} */
export function redeemGift(apiClient, idempotencyKey, { giftId, quantity, expectedPoints }) {
  return apiClient.post(
    '/redemptions',
    { giftId, quantity, expectedPoints },
    { 'Idempotency-Key': idempotencyKey },
  );
}

/** @returns {Promise<{ items: Schemas['PointTransaction'][], nextCursor: string | null }>} */
export function fetchPointTransactions(apiClient, page) {
  return apiClient.get('/point-transactions', page);
}
