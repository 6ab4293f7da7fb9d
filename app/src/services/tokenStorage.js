import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';
const UNREVOKED_TOKENS_KEY = 'unrevokedRefreshTokens';
// Some iOS versions refuse a value above 2 KB.
const MAX_UNREVOKED_TOKEN_COUNT = 20;

/**
 * Keeps the session's tokens, and the refresh tokens of sessions that ended offline. Android's
 * keystore can throw: an unreadable value counts as absent, and after a failed write the session
 * lasts until the app closes.
 */
export function createTokenStorage(secureStore = SecureStore) {
  function readJson(key) {
    return secureStore
      .getItemAsync(key)
      .then(JSON.parse)
      .catch(() => null);
  }

  function writeJson(key, value) {
    return secureStore.setItemAsync(key, JSON.stringify(value)).catch(() => {});
  }

  return {
    readTokens: () => readJson(TOKENS_KEY),
    writeTokens: (tokens) => writeJson(TOKENS_KEY, tokens),
    deleteTokens: () => secureStore.deleteItemAsync(TOKENS_KEY).catch(() => {}),
    readUnrevokedTokens: async () => (await readJson(UNREVOKED_TOKENS_KEY)) ?? [],
    writeUnrevokedTokens: (refreshTokens) =>
      writeJson(UNREVOKED_TOKENS_KEY, refreshTokens.slice(-MAX_UNREVOKED_TOKEN_COUNT)),
  };
}
