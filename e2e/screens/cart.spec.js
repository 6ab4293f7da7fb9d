const {
  BUSY_DEALER,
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
const {
  insertTwoCartLines,
  openCart,
  openCategory,
  setWallPrimerPrice,
} = require('../support/cart-actions');
const { test } = require('../support/fixtures');

test('editing', async ({ page, backend }) => {
  await insertTwoCartLines(backend.pool);
  await signIn(page);
  await openCart(page);
  await captureScreen(page, 'cart-content', getText(page, 'Main shop'));

  await setOffline(page, true);
  await captureScreen(page, 'cart-offline', getText(page, "You're offline"));
  await setOffline(page, false);

  await getButton(page, 'Change address').click();
  await captureScreen(page, 'cart-address-sheet', getText(page, 'Godown'));
  await page.getByRole('radio', { name: 'Godown' }).click();
  await getButton(page, 'Add a note (optional)').click();
  await getLabelled(page, 'Note').fill('PO 2291. Deliver after 4 pm and call Ravi at the gate.');
  await captureScreen(page, 'cart-note-sheet');
  await getButton(page, 'Done').click();

  await getButton(page, /^Remove Wall Primer/).click();
  await captureScreen(page, 'cart-removed', getButton(page, 'Undo'));

  await failRequests(page, /^\/cart/);
  await getLabelled(page, /^Packs of Interior/).fill('1200');
  await captureScreen(page, 'cart-quantity-limit', getText(page, /^Each line takes/));
  await captureScreen(page, 'cart-edit-failed', getButton(page, 'Try again'));
});

test('checkout', async ({ page, backend }) => {
  const placeOrderButton = getButton(page, 'Place order');
  await insertTwoCartLines(backend.pool);
  await signIn(page);
  await openCart(page);

  async function captureOutcome(name, text) {
    await placeOrderButton.click();
    await getText(page, text).waitFor();
    await page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
    await captureScreen(page, name);
  }

  await setWallPrimerPrice(backend.pool, '1900.00');
  await captureOutcome('cart-prices-updated', 'Prices updated');

  await backend.pool.query(
    'UPDATE cart_items SET quantity = 6; UPDATE accounts SET cart_version = cart_version + 1',
  );
  await captureOutcome('cart-changed', 'Your cart has changed');

  await backend.pool.query("UPDATE products SET active = false WHERE name = 'Wall Primer'");
  await captureOutcome('cart-unavailable', 'No longer available');
  await getButton(page, 'Remove it').click();

  await failRequests(page, /^\/orders$/);
  await captureOutcome('cart-order-failed', "We couldn't finish your order");

  await holdRequests(page, /^\/orders$/);
  await placeOrderButton.click();
  await captureScreen(page, 'cart-submitting', page.locator('[aria-busy="true"]'));

  await page.reload();
  await page.unrouteAll();
  await captureOutcome('cart-order-placed', 'Order placed');
});

test('loading, error, empty and no address', async ({ page, backend }) => {
  await holdRequests(page, /^\/cart/);
  await signIn(page, NEW_DEALER);
  await openCart(page);
  await captureScreen(page, 'cart-loading', page.getByRole('progressbar'));

  await failRequests(page, /^\/cart/);
  await page.reload();
  await captureScreen(page, 'cart-error', getButton(page, 'Try again'));

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'cart-empty', getText(page, 'Your cart is empty'));

  await insertTwoCartLines(backend.pool, NEW_DEALER);
  await page.reload();
  await captureScreen(page, 'cart-no-address', getText(page, 'No address yet'));
});

test('100 lines with long names and a large total', async ({ page, backend }) => {
  // With 18% tax, one line at 8375576.26 and 99 at 1000.00 come to 9999999.99.
  await backend.pool.query(
    `INSERT INTO cart_items (account_id, pack_size_id, shade_id, quantity, unit_price, position)
     SELECT accounts.id, pack_size_id, shade_id, 1, CASE position WHEN 1 THEN 8375576.26 ELSE 1000 END, position
     FROM accounts, (
       SELECT pack_sizes.id AS pack_size_id, shade_id, row_number() OVER (ORDER BY shade_id) AS position
       FROM pack_sizes JOIN formula_lines USING (product_id)
       WHERE volume_ml = 10000 GROUP BY 1, 2
     ) item
     WHERE email = $1 AND position <= 100`,
    [BUSY_DEALER.email],
  );
  await backend.pool.query(`
    UPDATE shades SET name = 'Early Morning Mist over the Western Ghats after the Monsoon'
    FROM cart_items WHERE shades.id = shade_id AND cart_items.position = 1;
    UPDATE products SET name = 'Advanced Anti-Bacterial Washable Luxury Silk Sheen Emulsion'
    FROM pack_sizes JOIN cart_items ON pack_sizes.id = pack_size_id
    WHERE products.id = product_id AND cart_items.position = 1`);
  await signIn(page);
  await openCategory(page, 'Primers');
  await getButton(page, 'View cart').waitFor();
  await getButton(page, 'Add Wall Primer, 1 L').click();
  await captureScreen(page, 'cart-line-limit', getText(page, /^A cart holds up to 100 lines/));

  await page.goto('/cart');
  await captureScreen(page, 'cart-100-lines', getButton(page, /^Remove /).first());
});
