/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Address'][]>} */
export function fetchAddresses(apiClient) {
  return apiClient.get('/addresses');
}

/**
 * @param {Schemas['AddressInput']} address
 * @returns {Promise<Schemas['Address']>}
 */
export function createAddress(apiClient, address) {
  return apiClient.post('/addresses', address);
}

/**
 * @param {Schemas['AddressInput']} address
 * @returns {Promise<Schemas['Address']>}
 */
export function updateAddress(apiClient, addressId, address) {
  return apiClient.put(`/addresses/${addressId}`, address);
}

export function deleteAddress(apiClient, addressId) {
  return apiClient.delete(`/addresses/${addressId}`);
}
