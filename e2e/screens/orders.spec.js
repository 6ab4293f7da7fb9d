const {
  NEW_DEALER,
  getButton,
  getLabelled,
  getText,
  openDocument,
  openTab,
  setOffline,
  signIn,
} = require('../support/actions');
const { A4_VIEWPORT, captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { openOrder } = require('../support/order-actions');
const { REQUEST_STATES } = require('../support/request-states');

test('My Orders', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'My Orders');
  await captureScreen(page, 'orders-content', getButton(page, /^ORD-/));
  await getLabelled(page, 'Number, product or shade').fill('wallpaper');
  await captureScreen(page, 'orders-no-results', getText(page, 'No orders match'));
  await getButton(page, 'Show all orders').click();
  await setOffline(page, true);
  await captureScreen(page, 'orders-offline', getButton(page, /^ORD-/));
});

test('My Orders without orders', async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await openTab(page, 'My Orders');
  await captureScreen(page, 'orders-empty', getText(page, 'No orders yet'));
});

for (const { state, interceptRequests, getMarker } of REQUEST_STATES) {
  test(`Orders: ${state}`, async ({ page, backend }) => {
    const { rows } = await backend.pool.query('SELECT id FROM orders LIMIT 1');
    await interceptRequests(page, /^\/orders/);
    await signIn(page);
    await openTab(page, 'My Orders');
    await captureScreen(page, `orders-${state}`, getMarker(page));
    await page.goto(`/orders/${rows[0].id}`);
    await captureScreen(page, `order-${state}`, getMarker(page));
  });
}

test('Order detail', async ({ page, backend }) => {
  await signIn(page);
  await openOrder({ page, backend }, 'Dispatched');
  await captureScreen(page, 'order-dispatched', getText(page, 'On its way'));
  await backend.pool.query('UPDATE products SET active = false WHERE tintable');
  await getButton(page, 'Order again').click();
  await captureScreen(page, 'order-skipped-lines', getButton(page, 'View cart'));
  await getButton(page, 'Close').click();
  await setOffline(page, true);
  await captureScreen(page, 'order-offline', getText(page, "You're offline"));
});

test('Order summary', async ({ page, backend }) => {
  await signIn(page);
  await openOrder({ page, backend }, 'Submitted');
  const summaryPage = await openDocument(page, 'Share as PDF');
  await summaryPage.setViewportSize(A4_VIEWPORT);
  await captureScreen(summaryPage, 'order-summary', getText(summaryPage, 'Deliver to'));
});

test('Cancelling an order', async ({ page, backend }) => {
  await signIn(page);
  await openOrder({ page, backend }, 'Submitted');
  await captureScreen(page, 'order-submitted', getText(page, 'Order received'));
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'order-cancel-dialog', getButton(page, 'Keep order'));
  await getButton(page, 'Cancel order').click();
  await captureScreen(page, 'order-cancelled', page.getByRole('status'));
});

test('Orders with long names and large totals', async ({ page, backend }) => {
  await backend.pool.query(`
    UPDATE accounts SET firm_name = 'Shree Siddhivinayak Paints, Hardware and Sanitary Ware Depot';
    UPDATE orders SET subtotal = 8474576.26, tax = 1525423.73, total = 9999999.99;
    DELETE FROM order_lines WHERE id NOT IN (SELECT DISTINCT ON (order_id) id FROM order_lines);
    UPDATE order_lines SET quantity = 999, unit_price = 8483.06,
      product_name = 'Weatherguard Elastomeric Anti-Algal Exterior Emulsion Supreme'`);
  await signIn(page);
  await openTab(page, 'My Orders');
  await captureScreen(page, 'orders-long', getButton(page, /^ORD-/));
  await openOrder({ page, backend }, 'Cancelled');
  await captureScreen(page, 'order-long', getText(page, 'Order cancelled'));
});
