const { getButton, getText, setOffline, signIn } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { openShade, searchDecks } = require('../support/shade-actions');

test('acceptance 3: a shade without formula lines cannot generate a formula', async ({
  page,
  backend,
}) => {
  await backend.pool.query(
    "DELETE FROM formula_lines WHERE shade_id = (SELECT id FROM shades WHERE name = 'Fired Clay')",
  );
  await signIn(page);

  await openShade(page, 'Fired Clay');

  await expect(getButton(page, 'Generate formula')).toBeDisabled();
  await expect(getText(page, 'Formula not available')).toBeVisible();
});

test('a hex value finds its nearest shade offline', async ({ page }) => {
  await signIn(page);
  await searchDecks(page, 'co 214');
  await expect(getButton(page, 'Sea Mist, CO-214')).toBeVisible();
  await setOffline(page, true);

  await searchDecks(page, 'a9c7be');

  await expect(getButton(page, /close$/i).first()).toHaveAccessibleName(
    'Sea Mist, CO-214, Very close',
  );
});

test('a coordinated scheme opens in Visualize with its three shades', async ({ page }) => {
  await signIn(page);
  await openShade(page, 'Sea Mist');

  await getButton(page, /^See it in a room/).click();

  await expect(
    page.getByRole('img', { name: /walls in Sea Mist, trim in .+, ceiling in .+/ }),
  ).toBeVisible();
});
