const {
  NEW_DEALER,
  getButton,
  getLabelled,
  getText,
  setOffline,
  signIn,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { openSavedFormulas, openSeaMistFormula } = require('../support/formula-actions');

const SEA_MIST_CONDITION = "shade_id = (SELECT id FROM shades WHERE code = 'CO-214')";

async function openSavedFormula(page) {
  await openSavedFormulas(page);
  await getButton(page, /^Mrs Rao, hall/).click();
}

test.beforeEach(async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await openSeaMistFormula(page);
  await getButton(page, 'Save').click();
  await getLabelled(page, 'Customer or job (optional)').fill('Mrs Rao, hall');
  await getButton(page, 'Save formula').click();
  await expect(getText(page, 'Added to Saved formulas')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
});

test("a saved formula reopens at today's price", async ({ page, backend }) => {
  await backend.pool.query("UPDATE colorants SET price_per_ml = 3 WHERE code = 'PG'");

  await openSavedFormula(page);

  await expect(getLabelled(page, 'Unit price, ₹451.00')).toBeVisible();
});

test('a changed formula shows both recipes and which one an order gets', async ({
  page,
  backend,
}) => {
  await backend.pool.query(
    `UPDATE formula_lines SET ml_per_litre = 14 WHERE ml_per_litre = 12 AND ${SEA_MIST_CONDITION}`,
  );

  await openSavedFormula(page);

  await expect(getText(page, /^An order gets today's recipe/)).toBeVisible();
  await expect(getText(page, /^1[24]\.00 ml$/)).toHaveText(['14.00 ml', '12.00 ml']);
});

test('a withdrawn formula says so and keeps its recipe', async ({ page, backend }) => {
  await backend.pool.query(`DELETE FROM formula_lines WHERE ${SEA_MIST_CONDITION}`);
  await openSavedFormulas(page);

  await getButton(page, /^Mrs Rao, hall.*Withdrawn/).click();

  await expect(getText(page, 'This formula has been withdrawn')).toBeVisible();
  await expect(getText(page, '12.00 ml')).toBeVisible();
});

test('a saved recipe opens offline, dated and without a price', async ({ page }) => {
  await setOffline(page, true);

  await openSavedFormula(page);

  await expect(getText(page, /^As saved on/)).toBeVisible();
  await expect(getText(page, '12.00 ml')).toBeVisible();
  await expect(getText(page, /₹/)).toHaveCount(0);
});
