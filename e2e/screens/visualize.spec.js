const {
  NEW_DEALER,
  failRequests,
  getButton,
  getLabelled,
  getText,
  openDocument,
  openTab,
  selectOption,
  setOffline,
  signIn,
} = require('../support/actions');
const { A4_VIEWPORT, captureScreen } = require('../support/capture-screen');
const { test } = require('../support/fixtures');
const { REQUEST_STATES } = require('../support/request-states');
const { paintZones, selectRoom, submitSchemeName } = require('../support/visualize-actions');

const ROOM_NAMES = ['Living room', 'Bedroom', 'Kitchen', 'Dining room', 'Study', 'House front'];
const PALE_SCHEME = { Ceiling: 'Chalk', Trim: 'Jasmine', Walls: 'Sea Mist' };
const DARK_SCHEME = { Ceiling: 'Raw Silk', Trim: 'Turmeric', Walls: 'Indigo Vat' };
const LONG_SHADE_NAME = 'Early Morning Sea Mist over the Konkan Coast before the Rain';
const LONG_SCHEME_NAME = 'Mrs Vijayalakshmi Kulkarni, main bedroom';

async function openVisualize(page, login) {
  await signIn(page, login);
  await openTab(page, 'Visualize');
}

for (const [tone, scheme] of Object.entries({ pale: PALE_SCHEME, dark: DARK_SCHEME })) {
  test(`every room in a ${tone} scheme`, async ({ page }) => {
    await openVisualize(page);
    await paintZones(page, scheme);
    for (const roomName of ROOM_NAMES) {
      await selectRoom(page, roomName);
      await captureScreen(
        page,
        `visualize-room-${tone}-${roomName.toLowerCase().replace(' ', '-')}`,
      );
    }
  });
}

test('a new account paints, compares, shares and saves', async ({ page }) => {
  await openVisualize(page, NEW_DEALER);
  await captureScreen(page, 'visualize-start', getLabelled(page, 'Sea Mist, CO-214'));
  await selectOption(page, 'Saved');
  await captureScreen(page, 'visualize-saved-empty', getText(page, 'No saved schemes yet'));
  await selectOption(page, 'Compare');
  await captureScreen(page, 'visualize-compare-empty');

  await selectOption(page, 'Paint');
  await paintZones(page, PALE_SCHEME);
  await selectOption(page, 'Compare');
  await selectOption(page, 'Fired Clay');
  await captureScreen(page, 'visualize-compare');
  await getButton(page, 'Keep left').click();
  await captureScreen(page, 'visualize-paint');
  await getButton(page, /change room/).click();
  await captureScreen(page, 'visualize-picker', getText(page, 'Choose a room'));
  await getButton(page, 'Close').click();

  const sheet = await openDocument(page, 'Share');
  await sheet.setViewportSize(A4_VIEWPORT);
  await captureScreen(sheet, 'visualize-shared-sheet', getText(sheet, 'CO-214'));
  await sheet.close();

  await getButton(page, 'Save scheme').click();
  await getLabelled(page, 'Name').fill('Client A');
  await captureScreen(page, 'visualize-save');
  await submitSchemeName(page, `${LONG_SCHEME_NAME}s`);
  await captureScreen(page, 'visualize-save-invalid', getText(page, 'Use 40 characters or fewer.'));
  await failRequests(page, /^\/saved-schemes/);
  await submitSchemeName(page, 'Client A');
  await captureScreen(page, 'visualize-save-error', getText(page, /couldn't reach/));
  await page.unrouteAll();
  await submitSchemeName(page, 'Client A');
  await captureScreen(page, 'visualize-save-done', getText(page, 'Scheme saved'));
});

test('fan decks', async ({ page }) => {
  await openVisualize(page);
  await getButton(page, 'Fan decks').click();
  await getButton(page, /change fan deck/).click();
  await captureScreen(page, 'visualize-decks-sheet', getLabelled(page, 'Coastal'));
  await selectOption(page, 'Coastal');
  await captureScreen(page, 'visualize-decks');
  await getLabelled(page, 'Code, name or hex').fill('sea');
  await selectOption(page, 'Sea Mist');
  await captureScreen(page, 'visualize-decks-search');
  await getLabelled(page, 'Code, name or hex').fill('zzz');
  await captureScreen(page, 'visualize-decks-no-results', getText(page, 'No shades found'));

  await getButton(page, 'Done').click();
  await selectOption(page, 'Compare');
  await getButton(page, 'Fan decks').click();
  await getLabelled(page, 'Code, name or hex').fill('#C47A5A');
  await selectOption(page, 'Fired Clay');
  await captureScreen(page, 'visualize-decks-compare');
});

test('saved schemes, online and offline', async ({ page }) => {
  await openVisualize(page);
  await selectOption(page, 'Saved');
  await captureScreen(page, 'visualize-saved', getText(page, 'Mrs Kulkarni'));
  await getButton(page, 'Rename Mrs Kulkarni').click();
  await captureScreen(page, 'visualize-rename', getText(page, 'Rename scheme'));
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete Mrs Kulkarni').click();
  await captureScreen(page, 'visualize-delete', getText(page, 'Delete this scheme?'));
  await getButton(page, 'Keep scheme').click();
  await getButton(page, /^Mrs Kulkarni, /).click();
  await getButton(page, 'Save scheme').click();
  await captureScreen(page, 'visualize-update', getButton(page, 'Update scheme'));
  await getButton(page, 'Close').click();

  await setOffline(page, true);
  await captureScreen(page, 'visualize-paint-offline', getText(page, "You're offline"));
  await selectOption(page, 'Compare');
  await selectOption(page, 'Fired Clay');
  await captureScreen(page, 'visualize-compare-offline');
  await selectOption(page, 'Saved');
  await captureScreen(page, 'visualize-saved-offline');
});

test('long names, a removed shade and a shade without a formula', async ({ page, backend }) => {
  await backend.pool.query("UPDATE shades SET name = $1 WHERE code = 'CO-214'", [LONG_SHADE_NAME]);
  await backend.pool.query("UPDATE saved_schemes SET name = $1 WHERE name = 'Mrs Kulkarni'", [
    LONG_SCHEME_NAME,
  ]);
  await backend.pool.query(`
    DELETE FROM formula_lines USING shades WHERE shades.id = shade_id AND code = 'WN-001';
    DELETE FROM shades WHERE code = 'WN-002'`);
  await openVisualize(page);
  await selectOption(page, 'Saved');
  await captureScreen(page, 'visualize-saved-long-names', getText(page, LONG_SCHEME_NAME));
  await getText(page, LONG_SCHEME_NAME).click();
  await captureScreen(page, 'visualize-removed-shade', getText(page, /no longer in the range/));
  await selectOption(page, 'Raw Silk');
  await selectOption(page, 'Ceiling');
  await captureScreen(page, 'visualize-no-formula', getText(page, 'Formula not available'));
  await selectOption(page, 'Walls');
  await captureScreen(page, 'visualize-paint-long-names');
  await selectOption(page, 'Compare');
  await captureScreen(page, 'visualize-compare-long-names');
});

for (const { state, interceptRequests, getMarker } of REQUEST_STATES) {
  test(`the ${state} states`, async ({ page }) => {
    await interceptRequests(page, /^\/(shades|saved-schemes)/);
    await openVisualize(page);
    await captureScreen(page, `visualize-paint-${state}`, getMarker(page));
    await selectOption(page, 'Saved');
    await captureScreen(page, `visualize-saved-${state}`, getMarker(page));
  });
}
