import { screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  pressButton,
  renderScreen,
  server,
  setOffline,
  waitUntilIdle,
} from '../../test/appHarness';

describe('DeleteAccountScreen', () => {
  beforeEach(() => renderScreen('DeleteAccount'));

  test('says in the confirmation how long it takes and what is kept', async () => {
    await pressButton('Request deletion');

    expect(screen.getByText(/within 30 days\. Orders are kept for tax records/)).toBeOnTheScreen();
  });

  test('signs out and confirms the request', async () => {
    await pressButton('Request deletion');
    await pressButton('Delete my account');

    await screen.findByText('Deletion requested');
    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('confirms the request on a retry after a lost response', async () => {
    await waitUntilIdle();
    server.faults.dropNextResponse('POST /me/deletion-request');
    await pressButton('Request deletion');
    await pressButton('Delete my account');
    await screen.findByText(/couldn't reach/);

    await pressButton('Delete my account');

    expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
  });

  test('stays signed in when the request fails', async () => {
    server.faults.failNext('POST /me/deletion-request', 500);

    await pressButton('Request deletion');
    await pressButton('Delete my account');

    await screen.findByText(/went wrong on our side/);
    expect(getCurrentRoute().name).toBe('DeleteAccount');
  });

  test('disables the request offline', async () => {
    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
  });
});
