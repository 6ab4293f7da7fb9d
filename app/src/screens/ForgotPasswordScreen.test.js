import { fireEvent, screen } from '@testing-library/react-native';
import { findRequests, launchApp, pressButton, server, setOffline } from '../../test/appHarness';

async function openForgotPassword(email) {
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressButton('Forgot password');
}

describe('ForgotPasswordScreen', () => {
  test('requests a link for the e-mail typed on Sign in', async () => {
    await openForgotPassword('dealer@example.com ');

    await pressButton('Send link');

    await screen.findByText('Check your e-mail');
    expect(findRequests('POST /auth/forgot')[0].body).toEqual({ email: 'dealer@example.com' });
  });

  test('explains a malformed e-mail', async () => {
    await openForgotPassword('dealer');

    await pressButton('Send link');

    expect(await screen.findByText('Enter an e-mail such as you@yourfirm.com.')).toBeOnTheScreen();
  });

  test('shows a failed request', async () => {
    await openForgotPassword('dealer@example.com');
    server.faults.failNext('POST /auth/forgot', 503);

    await pressButton('Send link');

    expect(await screen.findByText(/Tintwell is busy/)).toBeOnTheScreen();
  });

  test('disables Send link offline', async () => {
    await openForgotPassword('dealer@example.com');

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Send link' })).toBeDisabled();
  });
});
