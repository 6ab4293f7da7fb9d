import { ApiError } from '../../utils/errors';
import { refreshTokens } from './auth';

const SIGN_OUT_REASONS = { unauthorized: 'expired', not_activated: 'notActivated' };

/** Sends requests as the signed-in account, and resolves with the envelope's `data`. */
export function createApiClient({ httpClient, onTokensRefreshed, onSessionRejected }) {
  let currentSession = null;

  function openSession(tokens) {
    currentSession = { tokens, abortController: new AbortController(), refreshPromise: null };
  }

  /** Aborts the session's requests and returns its tokens. */
  function closeSession() {
    const session = currentSession;
    currentSession = null;
    session?.abortController.abort();
    return session?.tokens;
  }

  async function refreshSession(session) {
    try {
      const { signal } = session.abortController;
      session.tokens = await refreshTokens(httpClient, session.tokens.refreshToken, signal);
      await onTokensRefreshed(session.tokens);
    } finally {
      session.refreshPromise = null;
    }
  }

  function sendWithToken(session, config) {
    return httpClient.sendRequest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${session.tokens.accessToken}` },
      signal: session.abortController.signal,
    });
  }

  async function sendWithRefresh(session, config) {
    const sentTokens = session.tokens;
    try {
      return await sendWithToken(session, config);
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      // Concurrent 401s share one refresh, and a late 401 uses the refresh that has finished.
      if (session.tokens === sentTokens) session.refreshPromise ??= refreshSession(session);
      await session.refreshPromise;
      return sendWithToken(session, config);
    }
  }

  async function sendRequest(config) {
    const session = currentSession;
    if (!session) throw new ApiError(`${config.method} ${config.url} requires an open session`);
    try {
      return await sendWithRefresh(session, config);
    } catch (error) {
      const reason = SIGN_OUT_REASONS[error.code];
      if (reason && session === currentSession) onSessionRejected(reason);
      throw error;
    }
  }

  async function requestData(config) {
    return (await sendRequest(config)).data;
  }

  /** Resolves with `{ data, etag }`, or with `{ isNotModified: true }` when `etag` is current. */
  function getIfModified(url, params, etag) {
    return sendRequest({ method: 'GET', url, params, headers: { 'If-None-Match': etag } });
  }

  /** Also succeeds when another phone, or an attempt whose response was lost, has deleted it. */
  async function deleteResource(url) {
    try {
      await sendRequest({ method: 'DELETE', url });
    } catch (error) {
      if (error.code !== 'not_found') throw error;
    }
  }

  return {
    openSession,
    closeSession,
    getIfModified,
    get: (url, params) => requestData({ method: 'GET', url, params }),
    post: (url, data, headers) => requestData({ method: 'POST', url, data, headers }),
    put: (url, data) => requestData({ method: 'PUT', url, data }),
    patch: (url, data) => requestData({ method: 'PATCH', url, data }),
    delete: deleteResource,
  };
}
