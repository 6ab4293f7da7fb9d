import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setMaxListeners } from 'node:events';
import './failOnConsoleOutput';

// FlashList's setup replaces the list with an export that the package does not have.
jest.dontMock('@shopify/flash-list');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./netInfoMock').netInfoMock);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../app.json').expo },
}));
jest.mock('expo-haptics');
jest.mock('expo-splash-screen');

// Every request of a session listens to one abort signal, and Node warns above 10 listeners.
setMaxListeners(100);

configure({ asyncUtilTimeout: 15000 });
