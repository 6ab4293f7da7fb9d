import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderScreen, server } from '../../test/appHarness';

const TITLE = 'Delete your account?';

function pressAndroidBack() {
  fireEvent(screen.getByText(TITLE), 'requestClose');
}

describe('ConfirmDialog', () => {
  beforeEach(async () => {
    await renderScreen('DeleteAccount');
    await pressButton('Request deletion');
  });

  test("closes on Android's back button", () => {
    pressAndroidBack();

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('stays open while its request is in flight', async () => {
    server.faults.holdNext('POST /me/deletion-request');
    await pressButton('Delete my account');
    await screen.findByRole('button', { name: 'Delete my account', busy: true });

    pressAndroidBack();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});
