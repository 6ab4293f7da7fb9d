const { BUSY_DEALER, getButton, submitSignIn } = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');

test.use({ expectedConsolePattern: /TypeError/ });

test('Recovery from a render error', async ({ page }) => {
  // An object in place of the array of fan decks makes the first screen throw.
  await page.route('**/api/fan-decks', (route) =>
    route.fulfill({ json: { success: true, data: {} } }),
  );
  await page.goto('/');
  await submitSignIn(page, BUSY_DEALER);
  // A development build covers the screen with its error overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
  await captureScreen(page, 'recovery-content', getButton(page, 'Restart Tintwell'));
  await getButton(page, 'Restart Tintwell').click();
  await captureScreen(page, 'recovery-repeated', getButton(page, 'Clear offline data and restart'));
});
