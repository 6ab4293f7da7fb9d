const { expect } = require('@playwright/test');
const { getButton, getText, openTab } = require('./actions');
const { openShade } = require('./shade-actions');

/** Opens the Formula screen of Sea Mist from the Fan decks screen. */
async function openSeaMistFormula(page) {
  await openShade(page, 'Sea Mist');
  await getButton(page, 'Generate formula').click();
}

async function openSavedFormulas(page) {
  await openTab(page, 'More');
  await getButton(page, /Saved formulas/).click();
}

function waitForLivePrice(page) {
  return expect(getText(page, /^Price checked at/)).toBeVisible();
}

module.exports = {
  openSeaMistFormula,
  openSavedFormulas,
  waitForLivePrice,
};
