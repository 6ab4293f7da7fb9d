const { randomUUID } = require('node:crypto');
const {
  NEW_DEALER,
  getButton,
  getLabelled,
  getText,
  setOffline,
  signIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { openSavedFormulas, waitForLivePrice } = require('../support/formula-actions');
const { REQUEST_STATES } = require('../support/request-states');

test('saved formulas and their recipes', async ({ page, backend }) => {
  await backend.pool.query("UPDATE products SET active = false WHERE name = 'Silk Emulsion'");
  await backend.pool.query(
    `UPDATE saved_formulas SET label = 'Joshi bungalow, front wall, compound wall and both gate posts'
     WHERE label LIKE 'Joshi%'`,
  );
  await signIn(page);
  await openSavedFormulas(page);
  await captureScreen(page, 'saved-formulas-content', getText(page, 'Withdrawn'));

  await getButton(page, /^Mehta villa/).click();
  await captureScreen(
    page,
    'saved-recipe-withdrawn',
    getText(page, 'This formula has been withdrawn'),
  );
  await getButton(page, 'Back').click();

  await getLabelled(page, 'Customer, job or shade').fill('hotel');
  await getButton(page, /^Hotel Sahyadri/).click();
  await waitForLivePrice(page);
  await captureScreen(page, 'formula-changed');
  await getText(page, 'Base price').scrollIntoViewIfNeeded();
  await captureScreen(page, 'formula-changed-recipes');
  await getButton(page, /Recipe saved on/).click();
  await captureScreen(page, 'saved-recipe-changed', getButton(page, "Get today's price"));
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getLabelled(page, 'Customer, job or shade').fill('Fernandes');
  await captureScreen(page, 'saved-formulas-no-results');
  await getButton(page, 'Show all').click();

  await setOffline(page, true);
  await captureScreen(page, 'saved-formulas-offline', getText(page, "You're offline"));
  await getButton(page, /^Mrs Kulkarni/).click();
  await captureScreen(page, 'saved-recipe-offline', getText(page, /^As saved on/));
  await getButton(page, 'Back').click();
  await setOffline(page, false);

  await getButton(page, /^Delete Mrs Kulkarni/).click();
  await captureScreen(page, 'saved-formulas-delete');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'saved-formulas-deleted', getText(page, 'Saved formula deleted'));
});

for (const { state, interceptRequests, getMarker } of REQUEST_STATES) {
  test(`saved formulas: ${state}`, async ({ page }) => {
    await interceptRequests(page, /^\/saved-formulas/);
    await signIn(page);
    await openSavedFormulas(page);
    await captureScreen(page, `saved-formulas-${state}`, getMarker(page));
    await page.goto(`/saved-formulas/${randomUUID()}`);
    await captureScreen(page, `saved-recipe-${state}`, getMarker(page));
  });
}

test('no saved formulas', async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await openSavedFormulas(page);
  await captureScreen(page, 'saved-formulas-empty', getText(page, 'No saved formulas yet'));

  await page.goto(`/saved-formulas/${randomUUID()}`);
  await captureScreen(page, 'saved-recipe-not-found', getText(page, 'Recipe not found'));
});
