const { getButton, getLabelled } = require('./actions');

function searchDecks(page, text) {
  return getLabelled(page, 'Search every deck by code or name').fill(text);
}

/** From Fan decks, opens the Shade detail of the shade with exactly this name. */
async function openShade(page, name) {
  await searchDecks(page, name);
  await getButton(page, new RegExp(`^${name}, `)).click();
}

module.exports = { searchDecks, openShade };
