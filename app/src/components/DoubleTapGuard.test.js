import { act, screen } from '@testing-library/react-native';
import { navigateTo, pressButton, renderScreen } from '../../test/appHarness';
import { holdTimers } from '../../test/heldTimers';
import { DOUBLE_TAP_TIMEOUT_MS } from './DoubleTapGuard';

function queryGuard() {
  return screen.queryByTestId('double-tap-guard');
}

/** Opens a screen that has a footer. Returns the function that ends the guard's timeout. */
async function renderGuardedScreen() {
  const fireTimers = holdTimers(DOUBLE_TAP_TIMEOUT_MS);
  await renderScreen('DeleteAccount');
  return () => act(fireTimers);
}

describe('DoubleTapGuard', () => {
  test('covers the footer of a screen that has just opened', async () => {
    await renderGuardedScreen();

    expect(queryGuard()).toBeOnTheScreen();
  });

  test('uncovers the footer after the timeout', async () => {
    const expireTimeout = await renderGuardedScreen();

    expireTimeout();

    expect(queryGuard()).toBeNull();
  });

  test('covers the footer again after a dialog closes', async () => {
    const expireTimeout = await renderGuardedScreen();
    await pressButton('Request deletion');
    expireTimeout();

    await pressButton('Keep my account');

    expect(queryGuard()).toBeOnTheScreen();
  });

  test('covers the footer again on return from another screen', async () => {
    const expireTimeout = await renderGuardedScreen();
    await navigateTo('Profile');
    expireTimeout();

    await pressButton('Back');

    expect(queryGuard()).toBeOnTheScreen();
  });
});
