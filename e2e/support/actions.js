const { expect } = require('@playwright/test');
const { TEST_LOGINS, TEST_PASSWORD } = require('../../dev/seed/test-logins');

const [BUSY_DEALER, NEW_DEALER, INACTIVE_DEALER] = TEST_LOGINS;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay mounted, so their text is filtered out. */
function getText(page, text) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

/** An element by its accessibility label, such as an amount row's "Total, ₹439.00". */
function getLabelled(page, label) {
  return page.getByLabel(label, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

async function submitSignIn(page, { email, password = TEST_PASSWORD }) {
  await getLabelled(page, 'E-mail').fill(email);
  await getLabelled(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function signIn(page, login = BUSY_DEALER) {
  await page.goto('/');
  await submitSignIn(page, login);
  await expect(getButton(page, /open Rewards/)).toBeVisible();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Taps the chip, segment or swatch whose label, up to any comma, is `name`. */
function selectOption(page, name) {
  return page
    .getByRole('radio', { name: new RegExp(`^${name.replaceAll(' ', '\\s')}(,|$)`) })
    .click();
}

/** Taps a print or share button, and returns the browser tab in which the stand-in shows the document. */
async function openDocument(page, buttonName) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, buttonName).click();
  return popupPromise;
}

/** Turns airplane mode on or off. NetInfo listens for an event that Chromium's emulation omits. */
async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

function matchApiPath(pathPattern) {
  return (url) =>
    url.pathname.startsWith('/api/') && pathPattern.test(url.pathname.slice('/api'.length));
}

/** Leaves API requests whose path matches, such as /^\/orders/, unanswered. */
function holdRequests(page, pathPattern) {
  return page.route(matchApiPath(pathPattern), () => {});
}

/** Makes API requests whose path matches fail without a response. */
function failRequests(page, pathPattern) {
  return page.route(matchApiPath(pathPattern), (route) => route.abort());
}

module.exports = {
  BUSY_DEALER,
  NEW_DEALER,
  INACTIVE_DEALER,
  getButton,
  getText,
  getLabelled,
  submitSignIn,
  signIn,
  openTab,
  selectOption,
  openDocument,
  setOffline,
  holdRequests,
  failRequests,
};
