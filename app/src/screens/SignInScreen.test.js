import { fireEvent, screen } from '@testing-library/react-native';
import {
  findRequests,
  getCurrentRoute,
  launchApp,
  pressButton,
  server,
  setOffline,
  signIn,
  submitSignIn,
} from '../../test/appHarness';

describe('SignInScreen', () => {
  beforeEach(() => launchApp());

  test('opens the Formulate tab after sign-in', async () => {
    await signIn();

    expect(getCurrentRoute().name).toBe('Formulate');
  });

  test("shows the server's message for a wrong password", async () => {
    await submitSignIn({ ...server.data.accounts[0], password: 'incorrect' });

    expect(await screen.findByText("That e-mail or password isn't right.")).toBeOnTheScreen();
  });

  test('says when the account is not activated', async () => {
    server.data.accounts[0].active = false;

    await submitSignIn(server.data.accounts[0]);

    expect(await screen.findByText('Account not activated')).toBeOnTheScreen();
  });

  test('names each empty field', async () => {
    await pressButton('Sign in');

    expect(await screen.findByText('Enter your e-mail.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('sends one request when the return key follows the button', async () => {
    const releaseRequest = server.faults.holdNext('POST /auth/login');
    await submitSignIn(server.data.accounts[0]);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    releaseRequest();

    await screen.findByText('Lakeview Paints');
    expect(findRequests('POST /auth/login')).toHaveLength(1);
  });

  test('disables Sign in offline', async () => {
    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});
