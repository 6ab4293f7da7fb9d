import { onlineManager } from '@tanstack/react-query';
import { createStore } from '../store/createStore';
import { createHttpClient } from './api/httpClient';
import { monitorConnectivity } from './connectivity';
import { createDeviceStorage } from './deviceStorage';
import { createQueryClient } from './queryClient';
import { persistQueries } from './queryPersistence';
import { createRevocationQueue } from './revocationQueue';
import { createSession } from './session';
import { persistState } from './statePersistence';

/** Builds everything that lives as long as the app from the entry point's services. */
export function createRuntime(services) {
  const httpClient = createHttpClient(services.apiUrl);
  const dependencies = {
    ...services,
    httpClient,
    store: createStore(),
    queryClient: createQueryClient(),
    deviceStorage: createDeviceStorage(),
    revocationQueue: createRevocationQueue({ httpClient, tokenStorage: services.tokenStorage }),
  };
  const { apiClient, ...session } = createSession(dependencies);

  function startRuntime() {
    const stopFunctions = [
      monitorConnectivity(services.apiUrl),
      persistState(dependencies),
      persistQueries(dependencies),
      onlineManager.subscribe(
        (isOnline) => isOnline && dependencies.revocationQueue.revokeTokens(),
      ),
      apiClient.closeSession,
    ];
    session.restoreSession();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { ...dependencies, apiClient, session, start: startRuntime };
}
