/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Tokens']>} */
export async function requestTokens(httpClient, { email, password }) {
  const config = { method: 'POST', url: '/auth/login', data: { email, password } };
  return (await httpClient.sendRequest(config)).data;
}

/** @returns {Promise<Schemas['Tokens']>} */
export async function refreshTokens(httpClient, refreshToken, signal) {
  const config = { method: 'POST', url: '/auth/refresh', data: { refreshToken }, signal };
  return (await httpClient.sendRequest(config)).data;
}

export function revokeSession(httpClient, refreshToken) {
  return httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}

export function requestPasswordReset(httpClient, email) {
  return httpClient.sendRequest({ method: 'POST', url: '/auth/forgot', data: { email } });
}
