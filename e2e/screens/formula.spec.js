const { getShadeId } = require('../../dev/seed/catalogue/shades');
const {
  failRequests,
  getButton,
  getLabelled,
  getText,
  holdRequests,
  openDocument,
  selectOption,
  setOffline,
  signIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { openSeaMistFormula, waitForLivePrice } = require('../support/formula-actions');

const SEA_MIST_ID = getShadeId('CO-214');
const FORMULA_PATH = `/shades/${SEA_MIST_ID}/formula`;

test.beforeEach(({ page }) => signIn(page));

test('formula and its sheets', async ({ page }) => {
  await openSeaMistFormula(page);
  await waitForLivePrice(page);
  await captureScreen(page, 'formula-one-pack');
  await getLabelled(page, 'Packs').fill('4');
  await getLabelled(page, 'Packs').blur();
  await captureScreen(page, 'formula-content');

  await getButton(page, 'How much paint?').click();
  await captureScreen(page, 'formula-calculator-empty');
  await getButton(page, 'Add mix to cart').click();
  await captureScreen(page, 'formula-calculator-invalid');
  await getLabelled(page, 'Area in sq ft').fill('1,650');
  await captureScreen(page, 'formula-calculator-mix');
  await selectOption(page, 'Litres');
  await getLabelled(page, 'Litres needed').fill('7.5');
  await captureScreen(page, 'formula-calculator-litres');
  await getButton(page, 'Close').click();

  await getButton(page, 'Tin label').click();
  await getLabelled(page, 'Customer or job (optional)').fill('Mrs Kulkarni, bedroom');
  await captureScreen(page, 'formula-label-sheet');
  const labelPage = await openDocument(page, 'Print label');
  await captureScreen(labelPage, 'formula-label', labelPage.getByRole('heading'));
  await labelPage.close();

  await getButton(page, 'Save').click();
  await captureScreen(page, 'formula-save-sheet');
  await getButton(page, 'Save formula').click();
  await captureScreen(page, 'formula-saved', getText(page, 'Added to Saved formulas'));

  await getButton(page, 'Hide prices').click();
  await getButton(page, 'Add to cart').click();
  await captureScreen(page, 'formula-prices-hidden', getText(page, '4 packs added'));
});

test('formula while loading, failing and offline', async ({ page }) => {
  await holdRequests(page, /^\/shades\//);
  await page.goto(FORMULA_PATH);
  await captureScreen(page, 'formula-loading', getLabelled(page, 'Loading the formula'));
  await page.unrouteAll();

  await failRequests(page, /^\/formula/);
  await page.reload();
  await captureScreen(page, 'formula-error', getButton(page, 'Try again'));
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await waitForLivePrice(page);

  await setOffline(page, true);
  await captureScreen(page, 'formula-offline', getText(page, "You're offline"));
  await setOffline(page, false);
  await waitForLivePrice(page);

  await holdRequests(page, /^\/formula/);
  await selectOption(page, '4 L');
  await captureScreen(page, 'formula-switching-pack');
});

test('formula with a trace amount, then withdrawn', async ({ page, backend }) => {
  await backend.pool.query(
    'UPDATE formula_lines SET ml_per_litre = 0.004 WHERE shade_id = $1 AND ml_per_litre < 5',
    [SEA_MIST_ID],
  );
  await page.goto(FORMULA_PATH);
  await getText(page, /^Too little/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'formula-zero-amount');

  await backend.pool.query('DELETE FROM formula_lines WHERE shade_id = $1', [SEA_MIST_ID]);
  await selectOption(page, '4 L');
  await captureScreen(page, 'formula-withdrawn', getText(page, 'Formula not available'));

  await page.reload();
  await captureScreen(page, 'formula-not-available', getButton(page, 'Find another shade'));
});

test('formula with long names and large amounts', async ({ page, backend }) => {
  await backend.pool.query(
    "UPDATE shades SET name = 'Morning Mist over the Western Ghats after the First Monsoons' WHERE id = $1",
    [SEA_MIST_ID],
  );
  await backend.pool.query(
    `UPDATE products SET name = 'Interior Emulsion with Stain Guard and Anti-Fungal Soft Sheen'
     WHERE name = 'Interior Emulsion'`,
  );
  await page.goto(FORMULA_PATH);
  await selectOption(page, '20 L');
  await getLabelled(page, 'Packs').fill('999');
  await waitForLivePrice(page);
  await captureScreen(page, 'formula-long-names');
  await getText(page, 'Base price').scrollIntoViewIfNeeded();
  await captureScreen(page, 'formula-large-amounts');

  await getButton(page, 'Tin label').click();
  await captureScreen(page, 'formula-label-sheet-long-names');
});
