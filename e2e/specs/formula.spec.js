const {
  NEW_DEALER,
  getButton,
  getLabelled,
  getText,
  openDocument,
  selectOption,
  signIn,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { openSeaMistFormula, waitForLivePrice } = require('../support/formula-actions');

async function readCartLines(pool) {
  const { rows } = await pool.query(
    `SELECT shades.code, pack_sizes.volume_ml, cart_items.quantity
     FROM cart_items
     JOIN shades ON shades.id = cart_items.shade_id
     JOIN pack_sizes ON pack_sizes.id = cart_items.pack_size_id
     JOIN accounts ON accounts.id = cart_items.account_id
     JOIN users ON users.id = accounts.auth_uid
     WHERE users.email = $1
     ORDER BY pack_sizes.volume_ml DESC`,
    [NEW_DEALER.email],
  );
  return rows;
}

test.beforeEach(async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await openSeaMistFormula(page);
  await waitForLivePrice(page);
});

test('acceptance 1: the formula shows its colorant amounts and unit price', async ({ page }) => {
  await expect(getText(page, '12.00 ml')).toBeVisible();
  await expect(getText(page, '3.00 ml')).toBeVisible();
  await expect(getLabelled(page, 'Unit price, ₹439.00')).toBeVisible();
});

test('acceptance 2: the amounts and the total scale with the number of packs', async ({ page }) => {
  await getLabelled(page, 'Packs').fill('4');

  await expect(getText(page, '48.00 ml')).toBeVisible();
  await expect(
    getLabelled(page, 'YO, Yellow oxide, 3.00 ml for 1 pack, 12.00 ml for 4 packs'),
  ).toBeVisible();
  await expect(getText(page, '₹1,756.00')).toBeVisible();
});

test('a recent shade is in the cart in 3 taps from the opening screen', async ({
  page,
  backend,
}) => {
  await page.goto('/');

  await getButton(page, 'Sea Mist, CO-214').tap();
  await getButton(page, 'Generate formula').tap();
  await getButton(page, 'Add to cart').tap();

  await expect(getText(page, '1 pack added')).toBeVisible();
  expect(await readCartLines(backend.pool)).toEqual([
    { code: 'CO-214', volume_ml: 1000, quantity: 1 },
  ]);
});

test("the operator's new price shows on the next visit", async ({ page, backend }) => {
  await getButton(page, 'Back').click();
  await backend.pool.query("UPDATE colorants SET price_per_ml = 3 WHERE code = 'PG'");

  await getButton(page, 'Generate formula').click();

  await expect(getLabelled(page, 'Unit price, ₹451.00')).toBeVisible();
});

test('the paint calculator adds the cheapest mix for an area to the cart', async ({
  page,
  backend,
}) => {
  await getButton(page, 'How much paint?').click();
  await selectOption(page, 'm²');
  await getLabelled(page, 'Area in m²').fill('144');

  await getButton(page, 'Add mix to cart').click();

  await expect(getText(page, '2 packs added')).toBeVisible();
  expect(await readCartLines(backend.pool)).toEqual([
    { code: 'CO-214', volume_ml: 20000, quantity: 1 },
    { code: 'CO-214', volume_ml: 4000, quantity: 1 },
  ]);
});

test('hidden prices stay hidden after a restart', async ({ page }) => {
  await getButton(page, 'Hide prices').click();
  await expect(getText(page, 'Prices hidden')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Add to cart')).toBeEnabled();
  await expect(getText(page, /₹/)).toHaveCount(0);
});

test('the tin label has the job and the recipe, and no price', async ({ page }) => {
  await getButton(page, 'Tin label').click();
  await getLabelled(page, 'Customer or job (optional)').fill('Rao & Sons <hall>');

  const label = (await openDocument(page, 'Print label')).locator('body');

  await expect(label).toContainText('Rao & Sons <hall>');
  await expect(label).toContainText('12.00 ml');
  await expect(label).not.toContainText('439');
});
