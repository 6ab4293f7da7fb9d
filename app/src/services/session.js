import { replaceAccountState } from '../store/createStore';
import { endSession, startSession } from '../store/sessionSlice';
import { createApiClient } from './api/apiClient';
import { requestTokens } from './api/auth';
import { restoreQueries } from './queryPersistence';
import { restoreState } from './statePersistence';

/** Starts, restores and ends the session, together with the account's data on the phone. */
export function createSession(dependencies) {
  const { store, queryClient, deviceStorage, httpClient } = dependencies;
  const { tokenStorage, pushService, revocationQueue } = dependencies;
  const apiClient = createApiClient({
    httpClient,
    onTokensRefreshed: tokenStorage.writeTokens,
    onSessionRejected: signOut,
  });

  function clearAccountData() {
    queryClient.clear();
    store.dispatch(replaceAccountState({}));
    return deviceStorage.clear();
  }

  async function discardTokens(tokens) {
    await revocationQueue.addToken(tokens.refreshToken);
    await tokenStorage.deleteTokens();
  }

  async function restoreSession() {
    const [tokens, hasStoredState] = await Promise.all([
      tokenStorage.readTokens(),
      restoreState(dependencies),
    ]);
    // On iOS, tokens outlive a reinstall. Stored state does not.
    if (tokens && hasStoredState) {
      await restoreQueries(dependencies);
      apiClient.openSession(tokens);
      store.dispatch(startSession());
    } else {
      if (tokens) await discardTokens(tokens);
      await clearAccountData();
      store.dispatch(endSession());
    }
    revocationQueue.revokeTokens();
  }

  async function signIn(credentials) {
    // Callbacks of the previous session's aborted requests can write after its sign-out.
    await clearAccountData();
    // The next start would load any remaining entry into this account's session.
    if ((await deviceStorage.entries()).length > 0) {
      throw new Error("Device storage still holds the previous account's entries after clear()");
    }
    const tokens = await requestTokens(httpClient, credentials);
    await tokenStorage.writeTokens(tokens);
    apiClient.openSession(tokens);
    store.dispatch(startSession());
  }

  /** Needs no connection. `reason` is a `signOutReason` of the session slice. */
  async function signOut(reason) {
    const tokens = apiClient.closeSession();
    if (!tokens) return;
    store.dispatch(endSession(reason));
    await Promise.allSettled([discardTokens(tokens), clearAccountData()]);
    await Promise.allSettled([revocationQueue.revokeTokens(), pushService.unregister()]);
  }

  return { apiClient, restoreSession, signIn, signOut };
}
