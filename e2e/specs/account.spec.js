const {
  BUSY_DEALER,
  INACTIVE_DEALER,
  getButton,
  getLabelled,
  getText,
  openTab,
  signIn,
  submitSignIn,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

async function openProfile(page) {
  await signIn(page);
  await openTab(page, 'More');
  await getButton(page, 'Profile and addresses').click();
}

test('an account that is not activated cannot sign in', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, INACTIVE_DEALER);

  await expect(getText(page, 'Account not activated')).toBeVisible();
});

test("a dealer resets the password from the mail's link and signs in with it", async ({
  page,
  context,
  backend,
}) => {
  await page.goto('/');
  await getButton(page, 'Forgot password').click();
  await getLabelled(page, 'E-mail').fill(BUSY_DEALER.email);
  await getButton(page, 'Send link').click();
  await expect.poll(() => backend.sentMail.length).toBe(1);

  const resetPage = await context.newPage();
  await resetPage.goto(backend.sentMail[0].text.match(/http\S+/)[0]);
  await resetPage.getByLabel('New password').fill('a new password');
  await getButton(resetPage, 'Save password').click();
  await expect(resetPage.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await getButton(page, 'Back to sign in').click();
  await submitSignIn(page, { email: BUSY_DEALER.email, password: 'a new password' });

  await expect(getText(page, 'Lakeview Paints')).toBeVisible();
});

test('a dealer edits the profile', async ({ page, backend }) => {
  await openProfile(page);

  await getLabelled(page, 'Phone').fill('+91 98765-43210');
  await getButton(page, 'Save changes').click();

  await expect(getText(page, 'Profile saved')).toBeVisible();
  const { rows } = await backend.pool.query(
    `SELECT phone FROM accounts WHERE customer_code = 'DL-1042'`,
  );
  expect(rows).toEqual([{ phone: '+91 98765-43210' }]);
});

test('a new default address replaces the old one', async ({ page }) => {
  await openProfile(page);

  await getButton(page, 'Add an address').click();
  await getLabelled(page, 'Name of this address').fill('Site office');
  await getLabelled(page, 'Street address').fill('3 Canal Road');
  await getLabelled(page, 'Town or city').fill('Nashik');
  await getLabelled(page, 'Postcode').fill('422 001');
  await page.getByRole('switch', { name: 'Default address' }).click();
  await getButton(page, 'Save address').click();

  await expect(getButton(page, /Default/)).toHaveText([/Site office/]);
});
