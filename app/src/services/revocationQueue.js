import { revokeSession } from './api/auth';

/** Keeps the refresh tokens of ended sessions until the server has revoked them. */
export function createRevocationQueue({ httpClient, tokenStorage }) {
  async function addToken(refreshToken) {
    const refreshTokens = await tokenStorage.readUnrevokedTokens();
    await tokenStorage.writeUnrevokedTokens([...refreshTokens, refreshToken]);
  }

  async function removeToken(refreshToken) {
    const refreshTokens = await tokenStorage.readUnrevokedTokens();
    await tokenStorage.writeUnrevokedTokens(
      refreshTokens.filter((token) => token !== refreshToken),
    );
  }

  async function revokeTokens() {
    try {
      for (const refreshToken of await tokenStorage.readUnrevokedTokens()) {
        await revokeSession(httpClient, refreshToken);
        await removeToken(refreshToken);
      }
    } catch {
      // The remaining tokens are sent on the next connection or start.
    }
  }

  return { addToken, revokeTokens };
}
