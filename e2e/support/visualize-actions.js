const { getButton, getLabelled } = require('./actions');

/** Taps the view, zone, side, room, deck or shade whose label starts with `name`. */
function selectOption(page, name) {
  return page.getByRole('radio', { name: new RegExp(`^${name}(,|$)`) }).click();
}

/** `shadeNames` maps zone labels to shades in the palette: `{ Walls: 'Sea Mist' }`. */
async function paintZones(page, shadeNames) {
  for (const [zoneLabel, shadeName] of Object.entries(shadeNames)) {
    await selectOption(page, zoneLabel);
    await selectOption(page, shadeName);
  }
}

async function selectRoom(page, roomName) {
  await getButton(page, /change room/).click();
  await selectOption(page, roomName);
}

async function submitSchemeName(page, name) {
  await getLabelled(page, 'Name').fill(name);
  await getButton(page.getByRole('dialog'), /^(Save|Update) /).click();
}

/** Returns the browser tab that stands in for the share sheet. */
async function shareScheme(page) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Share').click();
  return popupPromise;
}

module.exports = { selectOption, paintZones, selectRoom, submitSchemeName, shareScheme };
