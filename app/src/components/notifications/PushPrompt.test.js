import { screen, waitFor } from '@testing-library/react-native';
import {
  navigateTo,
  phone,
  pressButton,
  renderScreen,
  restartApp,
  waitUntilIdle,
  waitUntilStored,
} from '../../../test/appHarness';

const PROMPT_TITLE = 'Know when your order moves';
const ANNOUNCEMENT_TITLE = 'Depot closed for Holi';

describe('PushPrompt', () => {
  test.each(['granted', 'denied'])(
    'is absent from the feed when permission is %s',
    async (permission) => {
      phone.pushService.permission = permission;

      await renderScreen('Updates');

      expect(await screen.findByText(ANNOUNCEMENT_TITLE)).toBeOnTheScreen();
      expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    },
  );

  test('closes after a denial that leaves the system able to ask again', async () => {
    phone.pushService.permission = 'undetermined';
    jest.spyOn(phone.pushService, 'register').mockResolvedValue(null);
    await renderScreen('Updates');

    await pressButton('Turn on notifications');

    await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen());
  });

  test('stays dismissed after a restart', async () => {
    phone.pushService.permission = 'undetermined';
    await renderScreen('Updates');
    await pressButton('Not now');
    await waitUntilStored(String.raw`isPushPromptDismissed\":true`);
    await restartApp();

    await navigateTo('Updates');

    await waitUntilIdle();
    expect(await screen.findByText(ANNOUNCEMENT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
