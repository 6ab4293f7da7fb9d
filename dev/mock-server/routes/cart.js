const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const { mergeRequestedItems, replaceLines } = require('../../../server/utils/cart-rules');
const { findPricedItems, readCart, readCartLinesAtVersion, writeCartLines } = require('../carts');

const cartRouter = Router();

cartRouter.get('/cart', ({ data, account }, res) => sendData(res, readCart(data, account.id)));

cartRouter.put('/cart', ({ data, account, body }, res) => {
  const requestedItems = mergeRequestedItems(body.items);
  const cartLines = readCartLinesAtVersion(data, account.id, body.version);
  const pricedItems = findPricedItems(data, requestedItems);
  const lines = replaceLines({ requestedItems, cartLines, pricedItems });
  sendData(res, writeCartLines(data, account.id, lines));
});

module.exports = { cartRouter };
