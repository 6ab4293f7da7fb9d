import { screen } from '@testing-library/react-native';
import {
  getCurrentRoute,
  launchApp,
  pressButton,
  renderScreen,
  restartApp,
  runPolls,
  server,
  setOffline,
  submitSignIn,
  waitUntilStored,
} from '../../test/appHarness';

describe('AccountBar', () => {
  test("groups the points balance in the company's locale", async () => {
    server.data.accounts[0].pointsBalance = 124800;

    await renderScreen('Formulate');

    expect(screen.getByText('1,24,800')).toBeOnTheScreen();
  });

  test('opens Rewards from the points balance', async () => {
    await renderScreen('Formulate');

    await pressButton(/open Rewards/);

    expect(getCurrentRoute().name).toBe('Rewards');
  });

  test('loads the account without a tap after a failure', async () => {
    server.faults.failNext('GET /me');
    await launchApp();
    await submitSignIn(server.data.accounts[0]);
    await screen.findByText('Not loaded yet');

    await runPolls();

    expect(await screen.findByText('Lakeview Paints')).toBeOnTheScreen();
  });

  test('shows the stored account after a cold start in airplane mode', async () => {
    await renderScreen('Formulate');
    await waitUntilStored('Lakeview Paints');
    await setOffline(true);

    await restartApp();

    expect(screen.getByText('Lakeview Paints')).toBeOnTheScreen();
  });
});
