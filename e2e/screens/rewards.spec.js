const {
  NEW_DEALER,
  getButton,
  getText,
  selectOption,
  setOffline,
  signIn,
} = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { REQUEST_STATES } = require('../support/request-states');
const { openGift, openRewards } = require('../support/reward-actions');

async function captureSections(
  page,
  state,
  [giftsMarker, historyMarker = giftsMarker, statementMarker = giftsMarker],
) {
  await captureScreen(page, `rewards-gifts-${state}`, giftsMarker);
  await selectOption(page, 'History');
  await captureScreen(page, `rewards-history-${state}`, historyMarker);
  await selectOption(page, 'Statement');
  await captureScreen(page, `rewards-statement-${state}`, statementMarker);
  await selectOption(page, 'Gifts');
}

function getContentMarkers(page) {
  return [getButton(page, /in stock$/), getText(page, 'Requested'), getText(page, /^Balance \d/)];
}

test('Rewards', async ({ page }) => {
  await signIn(page);
  await openRewards(page);
  await captureSections(page, 'content', getContentMarkers(page));
  await setOffline(page, true);
  await getText(page, "You're offline").waitFor();
  await captureSections(page, 'offline', getContentMarkers(page));
  await openGift(page, 'Steel flask');
  await captureScreen(page, 'gift-offline', getButton(page, 'Redeem'));
});

test('Redeeming a gift', async ({ page }) => {
  await signIn(page);
  await openRewards(page);
  await openGift(page, 'Steel flask');
  await getButton(page, 'Increase Quantity').click();
  await captureScreen(page, 'gift-content', getText(page, '400 points'));
  await getButton(page, 'Redeem').click();
  await captureScreen(page, 'gift-dialog', getButton(page, 'Yes, redeem'));
  const heldRoute = new Promise((resolve) =>
    page.route('**/api/redemptions', resolve, { times: 1 }),
  );
  await getButton(page, 'Yes, redeem').click();
  const route = await heldRoute;
  await captureScreen(page, 'gift-submitting');
  await route.abort();
  await captureScreen(page, 'gift-failed', getButton(page, 'Try again'));
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'gift-redeemed', getText(page, /^(Today|Yesterday)$/));
});

test('Gifts that cannot be redeemed, and empty Rewards', async ({ page, backend }) => {
  await signIn(page, NEW_DEALER);
  await openRewards(page);
  await openGift(page, 'Shop wall clock');
  await captureScreen(page, 'gift-not-enough-points', getText(page, 'Not enough points'));
  await backend.pool.query('UPDATE gifts SET stock = 0');
  await page.reload();
  await captureScreen(page, 'gift-out-of-stock', getText(page, 'Out of stock'));
  await backend.pool.query(
    'DELETE FROM gifts; DELETE FROM point_transactions; UPDATE accounts SET points_balance = 0',
  );
  await page.reload();
  await captureScreen(page, 'gift-withdrawn', getText(page, 'No longer available'));
  await getButton(page, 'See all gifts').click();
  const titles = ['No gifts just now', 'Nothing redeemed yet', 'No points activity yet'];
  await captureSections(
    page,
    'empty',
    titles.map((title) => getText(page, title)),
  );
});

test('Rewards with long names and large figures', async ({ page, backend }) => {
  const name = 'Professional cordless airless paint sprayer with two batteries';
  await backend.pool.query('UPDATE accounts SET points_balance = 9999999');
  await backend.pool.query('UPDATE gifts SET points_cost = points_cost * 1000, stock = 12500');
  await backend.pool.query(`UPDATE gifts SET name = $1 WHERE name = 'Steel flask'`, [name]);
  await backend.pool.query('UPDATE redemptions SET gift_name = $1, points_spent = 1250000', [name]);
  await backend.pool.query(
    'UPDATE point_transactions SET reason = $1, amount = amount * 1000, balance_after = 9999999',
    [name],
  );
  await signIn(page);
  await openRewards(page);
  await captureSections(page, 'long', getContentMarkers(page));
  await openGift(page, name);
  await captureScreen(page, 'gift-long', getButton(page, 'Redeem'));
  await getButton(page, 'Redeem').click();
  await captureScreen(page, 'gift-dialog-long', getButton(page, 'Yes, redeem'));
});

for (const { state, interceptRequests, getMarker } of REQUEST_STATES) {
  test(`Rewards: ${state}`, async ({ page, backend }) => {
    const { rows } = await backend.pool.query('SELECT id FROM gifts LIMIT 1');
    await interceptRequests(page, /^\/(gifts|redemptions|point-transactions)/);
    await signIn(page);
    await openRewards(page);
    await captureSections(page, state, [getMarker(page)]);
    await page.goto(`/gifts/${rows[0].id}`);
    await captureScreen(page, `gift-${state}`, getMarker(page));
  });
}
