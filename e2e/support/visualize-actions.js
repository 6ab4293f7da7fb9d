const { getButton, getLabelled, selectOption } = require('./actions');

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

module.exports = { paintZones, selectRoom, submitSchemeName };
