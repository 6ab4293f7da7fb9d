const { getButton, getText, setOffline, signIn } = require('../support/actions');
const { captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { REQUEST_STATES } = require('../support/request-states');

function openUpdates(page) {
  return getButton(page, /^Updates, /).click();
}

test('Updates', async ({ page }) => {
  await signIn(page);
  await openUpdates(page);
  await captureScreen(page, 'updates-content', getButton(page, /^Season prices/));
  await getButton(page, /^Season prices/).click();
  await captureScreen(page, 'update-content', getText(page, /^Deep base/));
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await captureScreen(page, 'updates-offline', getText(page, "You're offline"));
  await getButton(page, /^Earth and Clay/).click();
  await captureScreen(page, 'update-offline', getText(page, /^The deck runs/));
});

test('Updates with long titles, then withdrawn', async ({ page, backend }) => {
  await backend.pool.query(`
    UPDATE announcements SET image_url = NULL;
    UPDATE announcements SET title = 'Weatherguard Elastomeric Anti-Algal Exterior Emulsion launch'
    WHERE type = 'promotion'`);
  await signIn(page);
  await openUpdates(page);
  await captureScreen(page, 'updates-long', getButton(page, /^Weatherguard/));
  await getButton(page, /^Weatherguard/)
    .first()
    .click();
  await captureScreen(page, 'update-long', getText(page, /^Deep base/));
  await backend.pool.query('UPDATE announcements SET published_at = NULL');
  await page.reload();
  await captureScreen(page, 'update-withdrawn', getText(page, 'No longer available'));
  await getButton(page, 'See all updates').click();
  await captureScreen(page, 'updates-empty', getText(page, 'No updates yet'));
});

for (const { state, interceptRequests, getMarker } of REQUEST_STATES) {
  test(`Updates: ${state}`, async ({ page, backend }) => {
    const { rows } = await backend.pool.query('SELECT id FROM announcements LIMIT 1');
    await interceptRequests(page, /^\/announcements/);
    await signIn(page);
    await openUpdates(page);
    await captureScreen(page, `updates-${state}`, getMarker(page));
    await page.goto(`/updates/${rows[0].id}`);
    await captureScreen(page, `update-${state}`, getMarker(page));
  });
}
