import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../app/App';
import { createDocumentService } from '../app/src/services/documentService';
import { createTokenStorage } from '../app/src/services/tokenStorage';
import { createBrowserDocumentService } from './fakes/browserDocumentService';
import { browserSecureStore } from './fakes/browserSecureStore';
import { createFakePushService } from './fakes/fakePushService';
import { forwardServerPushes } from './fakes/forwardServerPushes';

const isBrowser = Platform.OS === 'web';

/** The API runs on the host that served this bundle, so a phone on the same network reaches it. */
function getApiUrl() {
  const host = isBrowser ? window.location.host : Constants.expoConfig.hostUri;
  return `http://${host.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getApiUrl(),
  tokenStorage: isBrowser ? createTokenStorage(browserSecureStore) : createTokenStorage(),
  documentService: isBrowser ? createBrowserDocumentService() : createDocumentService(),
  pushService: createFakePushService(),
};
forwardServerPushes(services);
// Browser tests and the debugger's console emit notifications through it.
globalThis.pushService = services.pushService;

registerRootComponent(() => <App services={services} />);
