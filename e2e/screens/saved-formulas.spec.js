const { randomUUID } = require('node:crypto');
const {
  NEW_DEALER,
  failRequests,
  getButton,
  getLabelled,
  getText,
  holdRequests,
  setOffline,
  signIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { expect, test } = require('../support/fixtures');
const { openSavedFormulas, waitForLivePrice } = require('../support/formula-actions');

test('saved formulas and their recipes', async ({ page, backend }) => {
  await backend.pool.query("UPDATE products SET active = false WHERE name = 'Silk Emulsion'");
  await backend.pool.query(
    `UPDATE saved_formulas SET label = 'Joshi bungalow, front wall, compound wall and both gate posts'
     WHERE label LIKE 'Joshi%'`,
  );
  await signIn(page);
  await openSavedFormulas(page);
  await expect(getText(page, 'Withdrawn')).toBeVisible();
  await captureScreen(page, 'saved-formulas-content');

  await getButton(page, /^Mehta villa/).click();
  await expect(getText(page, 'This formula has been withdrawn')).toBeVisible();
  await captureScreen(page, 'saved-recipe-withdrawn');
  await getButton(page, 'Back').click();

  await getLabelled(page, 'Customer, job or shade').fill('hotel');
  await getButton(page, /^Hotel Sahyadri/).click();
  await waitForLivePrice(page);
  await captureScreen(page, 'formula-changed');
  await getText(page, 'Base price').scrollIntoViewIfNeeded();
  await captureScreen(page, 'formula-changed-recipes');
  await getButton(page, /Recipe saved on/).click();
  await expect(getButton(page, "Get today's price")).toBeVisible();
  await captureScreen(page, 'saved-recipe-changed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getLabelled(page, 'Customer, job or shade').fill('Fernandes');
  await captureScreen(page, 'saved-formulas-no-results');
  await getButton(page, 'Show all').click();

  await setOffline(page, true);
  await expect(getText(page, "You're offline")).toBeVisible();
  await captureScreen(page, 'saved-formulas-offline');
  await getButton(page, /^Mrs Kulkarni/).click();
  await expect(getText(page, /^As saved on/)).toBeVisible();
  await captureScreen(page, 'saved-recipe-offline');
  await getButton(page, 'Back').click();
  await setOffline(page, false);

  await getButton(page, /^Delete Mrs Kulkarni/).click();
  await captureScreen(page, 'saved-formulas-delete');
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Saved formula deleted')).toBeVisible();
  await captureScreen(page, 'saved-formulas-deleted');
});

test('saved formulas while loading, failing and empty', async ({ page }) => {
  await holdRequests(page, /^\/saved-formulas/);
  await signIn(page, NEW_DEALER);
  await openSavedFormulas(page);
  await expect(getLabelled(page, 'Loading your saved formulas')).toBeVisible();
  await captureScreen(page, 'saved-formulas-loading');

  await failRequests(page, /^\/saved-formulas/);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'saved-formulas-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'No saved formulas yet')).toBeVisible();
  await captureScreen(page, 'saved-formulas-empty');

  await page.goto(`/saved-formulas/${randomUUID()}`);
  await expect(getText(page, 'Recipe not found')).toBeVisible();
  await captureScreen(page, 'saved-recipe-not-found');
});
