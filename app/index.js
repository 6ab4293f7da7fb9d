import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App';
import { createDocumentService } from './src/services/documentService';
import { createPushService } from './src/services/pushService';
import { createTokenStorage } from './src/services/tokenStorage';

const services = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  tokenStorage: createTokenStorage(),
  pushService: createPushService(),
  documentService: createDocumentService(),
};

registerRootComponent(() => <App services={services} />);
