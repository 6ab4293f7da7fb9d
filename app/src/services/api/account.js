/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Account']>} */
export function fetchAccount(apiClient) {
  return apiClient.get('/me');
}

/**
 * @param {Schemas['AccountChanges']} changes
 * @returns {Promise<Schemas['Account']>}
 */
export function updateAccount(apiClient, changes) {
  return apiClient.patch('/me', changes);
}

export function savePushToken(apiClient, { token, platform }) {
  return apiClient.put('/me/push-token', { token, platform });
}

export function requestAccountDeletion(apiClient) {
  return apiClient.post('/me/deletion-request');
}
