const {
  getButton,
  getLabelled,
  getText,
  openDocument,
  openTab,
  signIn,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { openOrder } = require('../support/order-actions');
const { waitForPushToken } = require('../support/push-actions');

test.beforeEach(({ page }) => signIn(page));

test("acceptance 6: the operator's dispatch arrives as a push and shows in the timeline", async ({
  page,
  backend,
}) => {
  const order = await openOrder({ page, backend }, 'Submitted');
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await waitForPushToken(backend);

  await backend.pool.query(`UPDATE orders SET status = 'Dispatched' WHERE id = $1`, [order.id]);

  await expect(page.getByRole('status')).toContainText(order.number);
  await expect(getLabelled(page, /^Submitted, .+ [ap]m$/)).toBeVisible();
  await expect(getLabelled(page, /^Dispatched, .+ [ap]m$/)).toBeVisible();
  await expect(getButton(page, 'Cancel')).toBeHidden();
});

test('a dealer cancels a Submitted order', async ({ page, backend }) => {
  await openOrder({ page, backend }, 'Submitted');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel order').click();

  await expect(getText(page, 'Order cancelled')).toBeVisible();
});

test('a past order is placed again in four taps', async ({ page }) => {
  await openTab(page, 'My Orders');
  await getButton(page, /^ORD-.*, Confirmed,/)
    .first()
    .click();
  await getButton(page, 'Order again').click();
  await getButton(page, 'Place order').click();

  await expect(getText(page, 'Order received')).toBeVisible();
});

test('an order is shared as a summary', async ({ page, backend }) => {
  const order = await openOrder({ page, backend }, 'Delivered');

  const summaryPage = await openDocument(page, 'Share as PDF');

  await expect(summaryPage.getByRole('heading', { level: 1 })).toContainText(order.number);
});
