import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import {
  getCurrentRoute,
  navigateTo,
  phone,
  pressButton,
  readStoredText,
  renderScreen,
  restartApp,
  server,
  setOffline,
  signIn,
  submitSignIn,
  waitUntilIdle,
  waitUntilStored,
} from '../../test/appHarness';

async function signOut() {
  await navigateTo('More');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Password');
}

function readMemoryText() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const { store } = screen.UNSAFE_getByType(StoreProvider).props;
  return JSON.stringify([client.getQueriesData({}), store.getState()]);
}

beforeEach(async () => {
  await renderScreen('Formulate');
  await waitUntilIdle();
});

describe('restoring a session', () => {
  test('opens signed in without waiting for the server', async () => {
    await waitUntilStored('Lakeview Paints');
    server.faults.holdNext('GET /me');

    await restartApp();

    expect(screen.getByText('Lakeview Paints')).toBeOnTheScreen();
  });

  test('leads to Sign in when tokens are left over from an earlier installation', async () => {
    await AsyncStorage.clear();

    await restartApp();

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('leads to Sign in when secure storage cannot be read', async () => {
    phone.secureStore.getItemAsync = () => Promise.reject(new Error('Keystore failure'));

    await restartApp();

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});

describe('a session that the server checks', () => {
  test('continues after its access token expires', async () => {
    server.faults.expireAccessTokens();
    server.data.accounts[0].pointsBalance = 750;

    await navigateTo('More');

    expect(await screen.findByText('750 points')).toBeOnTheScreen();
  });

  test('returns to Sign in with a reason once it is revoked', async () => {
    server.data.sessions = [];

    await navigateTo('More');

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });

  test('returns to Sign in once the account is deactivated', async () => {
    server.data.accounts[0].active = false;

    await navigateTo('More');

    expect(await screen.findByText('Account not activated')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('revokes the session', async () => {
    await signOut();

    await waitFor(() => expect(server.data.sessions).toEqual([]));
  });

  test("empties the phone's storage", async () => {
    await waitUntilStored('Lakeview Paints');

    await signOut();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  test('unregisters the phone from pushes', async () => {
    await waitFor(() => expect(phone.pushService.isRegistered).toBe(true));

    await signOut();

    await waitFor(() => expect(phone.pushService.isRegistered).toBe(false));
  });

  test('offline, keeps only the refresh token that it must revoke', async () => {
    await setOffline(true);

    await signOut();

    expect([...phone.secureStore.values.keys()]).toEqual(['unrevokedRefreshTokens']);
  });

  test('offline, revokes the session on the next connection, even after a restart', async () => {
    await setOffline(true);
    await signOut();
    await restartApp();

    await setOffline(false);

    await waitFor(() => expect(server.data.sessions).toEqual([]));
  });

  test("refuses the next sign-in while the previous account's data cannot be removed", async () => {
    const storageError = new Error('disk I/O error');
    AsyncStorage.clear.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);
    await signOut();

    await submitSignIn(server.data.accounts[1]);

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  test('leaves the next account nothing of the previous one in memory or storage', async () => {
    const recentShadeId = server.data.shades[0].id;
    await navigateTo('ShadeDetail', { shadeId: recentShadeId });
    await waitUntilStored('14 Market Road');
    await waitFor(() => expect(readMemoryText()).toContain(`"shadeIds":["${recentShadeId}"]`));
    await signOut();

    await signIn(server.data.accounts[1]);
    await waitUntilIdle();

    const phoneText = readMemoryText() + (await readStoredText()).replaceAll('\\', '');
    expect(phoneText).not.toMatch(/Lakeview Paints|14 Market Road|"shadeIds":\["/);
  });
});
