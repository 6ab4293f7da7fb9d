import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen, server, typeText, waitUntilIdle } from '../../test/appHarness';

test('saving the phone number keeps a name that changed on the server', async () => {
  await renderScreen('Profile');
  await waitUntilIdle();
  server.data.accounts[0].contactName = 'Meera Joshi';

  await typeText('Phone', '+91 20 5550 9999');
  await pressButton('Save changes');
  await screen.findByText('Profile saved');

  expect(server.data.accounts[0].contactName).toBe('Meera Joshi');
});
