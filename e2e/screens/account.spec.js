const {
  BUSY_DEALER,
  INACTIVE_DEALER,
  NEW_DEALER,
  failRequests,
  getButton,
  getLabelled,
  getText,
  openTab,
  setOffline,
  signIn,
  submitSignIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { REQUEST_STATES } = require('../support/request-states');

test('Sign in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'sign-in-content', getButton(page, 'Sign in'));
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-invalid', getText(page, 'Enter your e-mail.'));
  await submitSignIn(page, INACTIVE_DEALER);
  await captureScreen(page, 'sign-in-not-activated', getText(page, 'Account not activated'));
  await setOffline(page, true);
  await captureScreen(page, 'sign-in-offline', getText(page, "You're offline"));
});

test('Expired session', async ({ page, backend }) => {
  await signIn(page);
  await backend.pool.query('DELETE FROM sessions');
  await page.evaluate(() =>
    globalThis.pushService.emitTap({ type: 'order', orderId: crypto.randomUUID() }),
  );
  await captureScreen(page, 'sign-in-expired', getText(page, 'Your session has ended'));
});

test('Forgot password', async ({ page }) => {
  await page.goto('/');
  await getLabelled(page, 'E-mail').fill(BUSY_DEALER.email);
  await getButton(page, 'Forgot password').click();
  await captureScreen(page, 'forgot-password-content', getButton(page, 'Send link'));
  await getButton(page, 'Send link').click();
  await captureScreen(page, 'forgot-password-sent', getText(page, 'Check your e-mail'));
});

test('More', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more-content', getButton(page, 'Sign out'));
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'more-sign-out-dialog', getButton(page, 'Stay signed in'));
});

test('Delete account', async ({ page }) => {
  await signIn(page);
  await page.goto('/delete-account');
  await captureScreen(page, 'delete-account-content', getButton(page, 'Request deletion'));
  await getButton(page, 'Request deletion').click();
  await captureScreen(page, 'delete-account-dialog', getButton(page, 'Delete my account'));
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'delete-account-done', getText(page, 'Deletion requested'));
});

test('Profile and addresses', async ({ page }) => {
  await signIn(page);
  await page.goto('/profile');
  await captureScreen(page, 'profile-content', getButton(page, /Main shop/));
  await getButton(page, /Main shop/).click();
  await captureScreen(page, 'address-edit', getButton(page, 'Save address'));
  await getButton(page, 'Delete address').click();
  await captureScreen(page, 'address-delete-dialog', getButton(page, 'Keep address'));
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'address-deleted', page.getByRole('status'));
});

for (const { state, interceptRequests, getMarker } of REQUEST_STATES) {
  test(`Profile: ${state}`, async ({ page }) => {
    await interceptRequests(page, /^\/me$/);
    await page.goto('/');
    await submitSignIn(page, BUSY_DEALER);
    await openTab(page, 'More');
    await captureScreen(page, `more-${state}`, getButton(page, 'Sign out'));
    await page.goto('/profile');
    await captureScreen(page, `profile-${state}`, getMarker(page));
  });
}

test('Profile of a new account', async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await page.goto('/profile');
  await getButton(page, 'Add an address').click();
  await getButton(page, 'Save address').click();
  await captureScreen(page, 'address-invalid', getText(page, 'Give this address a name.'));
  await getButton(page, 'Back').click();
  await failRequests(page, /^\/me/);
  await getLabelled(page, 'Firm').fill('Sunrise Paints');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'profile-save-failed', page.getByRole('alert'));
  await getButton(page, 'Back').click();
  await captureScreen(page, 'profile-discard-dialog', getButton(page, 'Discard'));
});
