const {
  NEW_DEALER,
  getButton,
  openDocument,
  openTab,
  selectOption,
  signIn,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { paintZones, submitSchemeName } = require('../support/visualize-actions');

const SEA_MIST_HEX = '#A9C7BF';

test.beforeEach(async ({ page }) => {
  await signIn(page, NEW_DEALER);
  await openTab(page, 'Visualize');
});

test('acceptance 10: a saved scheme is listed and reopens with the same tint', async ({ page }) => {
  await paintZones(page, { Walls: 'Sea Mist' });
  await getButton(page, 'Save scheme').click();
  await submitSchemeName(page, 'Client A');
  await expect(getButton(page, /^Client A, /)).toBeVisible();

  await page.reload();
  await selectOption(page, 'Saved');
  await getButton(page, /^Client A, /).click();

  const room = page.getByRole('img', { name: 'Living room, walls in Sea Mist' });
  await expect(room.getByTestId('zone-walls')).toHaveAttribute('fill', SEA_MIST_HEX);
});

test('a tap on the drawing selects the zone under it', async ({ page }) => {
  const room = page.getByRole('img', { name: /^Living room/ });

  await room.tap({ position: { x: 120, y: 12 } });

  await expect(page.getByRole('radio', { name: /^Ceiling/ })).toBeChecked();
});

test('a shared sheet shows the painted room with its shade codes', async ({ page }) => {
  await paintZones(page, { Walls: 'Sea Mist', Trim: 'Jasmine' });

  const sheet = await openDocument(page, 'Share');

  await expect(sheet.locator(`path[fill="${SEA_MIST_HEX}"]`)).toBeVisible();
  await expect(sheet.locator('body')).toContainText('Walls Sea Mist CO-214 Trim Jasmine WN-002', {
    useInnerText: true,
  });
});
