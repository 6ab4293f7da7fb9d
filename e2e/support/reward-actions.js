const { getButton } = require('./actions');

function openRewards(page) {
  return getButton(page, /open Rewards/).click();
}

function openGift(page, name) {
  return getButton(page, new RegExp(`^${name}`)).click();
}

module.exports = { openRewards, openGift };
