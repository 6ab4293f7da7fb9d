const {
  NEW_DEALER,
  getButton,
  getLabelled,
  getText,
  selectOption,
  signIn,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { openGift, openRewards } = require('../support/reward-actions');

// The new dealer has 500 points. The flask costs 200, with 5 in stock and a maximum of 3.
test.beforeEach(async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await openRewards(page);
  await openGift(page, 'Steel flask');
});

async function confirmRedemption(page) {
  await getButton(page, 'Redeem').click();
  await getButton(page, 'Yes, redeem').click();
}

test('acceptance 8: 500 points limit a 200-point gift to a quantity of 2', async ({ page }) => {
  await getLabelled(page, 'Quantity').fill('3');

  await expect(getLabelled(page, 'Quantity')).toHaveValue('2');
  await expect(getButton(page, 'Increase Quantity')).toBeDisabled();
});

test('acceptance 9: a redemption deducts the points, and its rejection returns them', async ({
  page,
  backend,
}) => {
  await getButton(page, 'Increase Quantity').click();
  await confirmRedemption(page);

  await expect(getLabelled(page, 'Points balance, 100')).toBeVisible();
  await expect(getText(page, '2 × Steel flask')).toBeVisible();
  await expect(getText(page, 'Requested')).toBeVisible();

  await backend.pool.query(
    `UPDATE redemptions SET status = 'Rejected'
     WHERE account_id = (SELECT id FROM accounts WHERE email = $1)`,
    [NEW_DEALER.email],
  );

  await expect(getLabelled(page, 'Points balance, 500')).toBeVisible();
  await expect(getText(page, 'Rejected')).toBeVisible();
});

test('a redemption whose response is lost is placed once and shown', async ({ page }) => {
  await page.route('**/api/redemptions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await confirmRedemption(page);

  await expect(page.getByRole('status')).toContainText('1 × Steel flask went through');
  await expect(getText(page, '1 × Steel flask')).toHaveCount(1);
  await expect(getLabelled(page, 'Points balance, 300')).toBeVisible();
});

test("the statement lists a redemption and the operator's adjustment", async ({
  page,
  backend,
}) => {
  await confirmRedemption(page);
  await expect(getLabelled(page, 'Points balance, 300')).toBeVisible();
  await backend.pool.query(`SELECT adjust_points('RT-2318', 50, 'Display bonus')`);

  await selectOption(page, 'Statement');

  await expect(getLabelled(page, /^Steel flask, Spent, \w+, −200, Balance 300$/)).toBeVisible();
  await expect(
    getLabelled(page, /^Display bonus, Adjusted, \w+, \+50, Balance 350$/),
  ).toBeVisible();
});
