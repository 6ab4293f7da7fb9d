// Importing this module gives a test file a mock server and, for each test, a new phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, focusManager, timeoutManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import { startMockServer } from '../../dev/mock-server';
import App from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createTokenStorage } from '../src/services/tokenStorage';
import { holdTimers } from './heldTimers';
import { createMemorySecureStore } from './memorySecureStore';
import { setNetInfoState } from './netInfoMock';

/** The mock server: edit `server.data`, inject `server.faults`, read `server.requests`. */
export let server;
/** The stand-ins that the app receives: `secureStore`, `pushService` and `documentService`. */
export let phone;

const intervalCallbacks = new Set();

// React Query's garbage collection timers would keep Jest's worker alive. Its polls run only through
// `runPolls`, so on a slow machine one cannot consume a fault that a test has queued.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval(callback) {
    intervalCallbacks.add(callback);
    return callback;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (callback) => intervalCallbacks.delete(callback),
});

const TOAST_DURATIONS_MS = [3000, 6000];

const appStateListeners = new Set();

beforeAll(async () => {
  server = await startMockServer();
});

beforeEach(async () => {
  server.reset();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  // On a slow machine, a toast would otherwise close before the test reads or presses it.
  TOAST_DURATIONS_MS.forEach(holdTimers);
  setNetInfoState({ isConnected: true, isInternetReachable: true });
  focusManager.setFocused(true);
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  phone = {
    secureStore: createMemorySecureStore(),
    pushService: createFakePushService(),
    documentService: { printDocument: jest.fn(), shareDocument: jest.fn() },
  };
});

afterAll(() => server.close());

/** Starts the app on whatever the phone has stored. */
export async function launchApp() {
  const { secureStore, pushService, documentService } = phone;
  const tokenStorage = createTokenStorage(secureStore);
  render(<App services={{ apiUrl: server.url, tokenStorage, pushService, documentService }} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Kills the app and starts it again. */
export async function restartApp() {
  screen.unmount();
  await launchApp();
}

export async function submitSignIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

export async function signIn(account = server.data.accounts[0]) {
  await submitSignIn(account);
  await screen.findByText(account.firmName, { includeHiddenElements: true });
}

const TAB_NAMES = ['Formulate', 'Visualize', 'Shop', 'MyOrders', 'More'];

export function navigateTo(routeName, params) {
  return act(async () => {
    if (TAB_NAMES.includes(routeName))
      navigationRef.navigate('Tabs', { screen: routeName, params }, { pop: true });
    else navigationRef.navigate(routeName, params);
  });
}

/** Starts the app, signs in as the first account and opens a route. */
export async function renderScreen(routeName, params) {
  await launchApp();
  await signIn();
  await navigateTo(routeName, params);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeText(fieldLabel, text) {
  return fireEventAsync.changeText(screen.getByLabelText(fieldLabel), text);
}

export function pullToRefresh() {
  const { onRefresh } = screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  return act(() => onRefresh());
}

/** Fires every query's active `refetchInterval` once. */
export function runPolls() {
  return act(async () => [...intervalCallbacks].forEach((callback) => callback()));
}

/** Turns airplane mode on or off. */
export function setOffline(isOffline) {
  server.faults.isOffline = isOffline;
  return act(async () =>
    setNetInfoState({ isConnected: !isOffline, isInternetReachable: !isOffline }),
  );
}

/** `appState` is "active" or "background". */
export function setAppState(appState) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

/** `route` is a method and a path, as in "PUT /cart". */
export function findRequests(route) {
  return server.requests.filter(({ method, path }) => `${method} ${path}` === route);
}

export async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export function waitUntilStored(text) {
  return waitFor(async () => expect(await readStoredText()).toContain(text));
}

/** Waits until no query is fetching, so that a later refetch cannot reuse a request in flight. */
export function waitUntilIdle() {
  const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
