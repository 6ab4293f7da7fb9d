import { act, screen, waitFor } from '@testing-library/react-native';
import {
  findRequests,
  phone,
  pressButton,
  renderScreen,
  server,
  setAppState,
  setOffline,
  signIn,
  waitUntilIdle,
} from '../../test/appHarness';

const FAILURE_TITLE = "Couldn't set up notifications";

function expectStoredToken(token) {
  return waitFor(() =>
    expect(server.data.pushTokens).toMatchObject([{ token, platform: 'android' }]),
  );
}

describe('the push token', () => {
  test('is stored after sign-in', async () => {
    await renderScreen('More');

    await expectStoredToken('fake-token');
  });

  test('is stored for the next account that signs in', async () => {
    const secondAccount = server.data.accounts[1];
    await renderScreen('More');
    await expectStoredToken('fake-token');
    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    await signIn(secondAccount);

    await waitFor(() =>
      expect(server.data.pushTokens).toMatchObject([{ accountId: secondAccount.id }]),
    );
  });

  test('is not requested before the dealer has agreed', async () => {
    phone.pushService.permission = 'undetermined';

    await renderScreen('More');

    await waitUntilIdle();
    expect(phone.pushService.permission).toBe('undetermined');
  });

  test('is stored once the dealer has agreed', async () => {
    phone.pushService.permission = 'undetermined';
    await renderScreen('Updates');

    await pressButton('Turn on notifications');

    await expectStoredToken('fake-token');
  });

  test('is stored again when the system replaces it', async () => {
    await renderScreen('More');
    await expectStoredToken('fake-token');

    await act(async () => phone.pushService.emitToken('second-token'));

    await expectStoredToken('second-token');
  });

  test('is not sent again when the system repeats it', async () => {
    await renderScreen('More');
    await expectStoredToken('fake-token');

    await act(async () => phone.pushService.emitToken('fake-token'));

    await waitUntilIdle();
    expect(findRequests('PUT /me/push-token')).toHaveLength(1);
  });

  test("is stored after notifications were allowed in the phone's Settings", async () => {
    phone.pushService.permission = 'denied';
    await renderScreen('More');
    await setAppState('background');
    phone.pushService.permission = 'granted';

    await setAppState('active');

    await expectStoredToken('fake-token');
  });
});

describe.each([
  [
    'the system gives no token',
    () =>
      jest
        .spyOn(phone.pushService, 'register')
        .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE')),
  ],
  ['the server fails to store the token', () => server.faults.failNext('PUT /me/push-token')],
])('when %s, registration', (description, injectFault) => {
  beforeEach(async () => {
    injectFault();
    await renderScreen('More');
    await waitUntilIdle();
    // Opening Notification settings makes a second attempt.
    injectFault();
    await pressButton(/^Notification settings/);
    await waitUntilIdle();
    await screen.findByText(FAILURE_TITLE);
  });

  test('is retried on reconnection', async () => {
    await setOffline(true);

    await setOffline(false);

    await expectStoredToken('fake-token');
  });

  test('is retried on return to the foreground', async () => {
    await setAppState('background');

    await setAppState('active');

    await expectStoredToken('fake-token');
  });

  test('is retried by Try again', async () => {
    await pressButton('Try again');

    await expectStoredToken('fake-token');
  });
});
