const {
  NEW_DEALER,
  getButton,
  getLabelled,
  getText,
  openTab,
  setOffline,
  signIn,
} = require('../support/actions');
const {
  insertTwoCartLines,
  openCart,
  openCategory,
  setWallPrimerPrice,
} = require('../support/cart-actions');
const { expect, test } = require('../support/fixtures');
const { openShade } = require('../support/shade-actions');

/** The orders that the app placed. Seeded orders have no idempotency key. */
async function listPlacedOrders(pool) {
  const { rows } = await pool.query(
    `SELECT number, total, address_snapshot->>'label' AS "addressLabel"
     FROM orders WHERE idempotency_key IS NOT NULL`,
  );
  return rows;
}

async function openFilledCart({ page, backend }, login) {
  await insertTwoCartLines(backend.pool, login);
  await signIn(page, login);
  await openCart(page);
}

async function placeOrder(page) {
  await getButton(page, 'Place order').click();
  await expect(getText(page, 'Order placed')).toBeVisible();
}

test('acceptance 4: adding the same pack size twice makes one line with quantity 2', async ({
  page,
}) => {
  await signIn(page);
  await openShade(page, 'Sea Mist');
  await getButton(page, 'Generate formula').click();

  await getButton(page, 'Add to cart').click();
  await expect(getButton(page, 'Cart, 1 item')).toBeVisible();
  await getButton(page, 'Add to cart').click();
  await openCart(page);

  await expect(getLabelled(page, /^Packs of .*Sea Mist, 1\sL$/)).toHaveValue('2');
  await expect(getText(page, '1 item')).toBeVisible();
});

test('acceptance 5: a placed order is Submitted at the top of My Orders and the cart is empty', async ({
  page,
  backend,
}) => {
  await openFilledCart({ page, backend });

  await placeOrder(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'My Orders');

  const [{ number }] = await listPlacedOrders(backend.pool);
  await expect(getButton(page, /^ORD-/).first()).toHaveAccessibleName(
    new RegExp(`^${number}, Submitted, .*₹6,438.08`),
  );
  await openCart(page);
  await expect(getText(page, 'Your cart is empty')).toBeVisible();
});

test('acceptance 7: offline, shades come from the cache and "Place order" is disabled', async ({
  page,
  backend,
}) => {
  await insertTwoCartLines(backend.pool);
  await signIn(page);
  await expect(getButton(page, 'Cart, 2 items')).toBeVisible();
  const {
    rows: [firstShade],
  } = await backend.pool.query(
    "SELECT name, code FROM shades WHERE code LIKE 'CO-%' ORDER BY code LIMIT 1",
  );
  await page.waitForFunction(
    (code) => Object.values(localStorage).join().includes(code),
    firstShade.code,
  );
  await setOffline(page, true);

  await getButton(page, /^Coastal, /).click();
  await expect(getButton(page, `${firstShade.name}, ${firstShade.code}`)).toBeVisible();
  await getButton(page, 'Back').click();
  await openCart(page);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, 'Place order')).toBeDisabled();
});

test('a dealer orders stock from the Shop', async ({ page, backend }) => {
  await signIn(page);
  await openCategory(page, 'Primers');

  await getButton(page, 'Add Wall Primer, 4 L').click();
  await getButton(page, 'Increase Packs of Wall Primer, 4 L').click({ clickCount: 9 });
  await getButton(page, 'View cart').click();
  await placeOrder(page);

  // 10 packs at 790.00, with 18% tax.
  expect(await listPlacedOrders(backend.pool)).toMatchObject([{ total: '9322.00' }]);
});

test('a price change needs a second tap', async ({ page, backend }) => {
  await openFilledCart({ page, backend });
  await setWallPrimerPrice(backend.pool, '1900.00');

  await getButton(page, 'Place order').click();
  await expect(getText(page, 'Prices updated')).toBeVisible();
  await expect(getLabelled(page, 'Total, ₹6,556.08')).toBeVisible();
  expect(await listPlacedOrders(backend.pool)).toEqual([]);
  await placeOrder(page);

  expect(await listPlacedOrders(backend.pool)).toMatchObject([{ total: '6556.08' }]);
});

test('a lost response ends on the one order that was placed', async ({ page, backend }) => {
  await openFilledCart({ page, backend });
  await page.route('**/api/orders', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  });

  await getButton(page, 'Place order').click();

  await expect(getText(page, /^Your order was already placed/)).toBeVisible();
  const orders = await listPlacedOrders(backend.pool);
  expect(orders).toHaveLength(1);
  await expect(getText(page, orders[0].number)).toBeVisible();
});

test('an account without an address adds one and returns to checkout', async ({
  page,
  backend,
}) => {
  await openFilledCart({ page, backend }, NEW_DEALER);

  await getButton(page, 'Add a delivery address').click();
  await getLabelled(page, 'Name of this address').fill('Front shop');
  await getLabelled(page, 'Street address').fill('3 Station Road');
  await getLabelled(page, 'Town or city').fill('Nashik');
  await getLabelled(page, 'Postcode').fill('422001');
  await getButton(page, 'Save address').click();
  await placeOrder(page);

  expect(await listPlacedOrders(backend.pool)).toMatchObject([{ addressLabel: 'Front shop' }]);
});
