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

function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function waitForLivePrice(page) {
  return expect(getText(page, /^Price checked at/)).toBeVisible();
}

/** Prints from the open Tin label sheet, and returns the tab in which the stand-in shows the label. */
async function printTinLabel(page) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Print label').click();
  return popupPromise;
}

module.exports = {
  openSeaMistFormula,
  openSavedFormulas,
  chooseOption,
  waitForLivePrice,
  printTinLabel,
};
