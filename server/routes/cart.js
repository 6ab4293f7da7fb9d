const { Router } = require('express');
const { body } = require('express-validator');
const {
  MALFORMED_MESSAGE,
  checkInteger,
  isUuid,
  validateInput,
} = require('../middleware/validate');
const { getCart, replaceCart } = require('../services/cart');
const { sendData } = require('./respond');

function isCartItem(item) {
  const { packSizeId, shadeId = null, quantity } = item ?? {};
  return isUuid(packSizeId) && (shadeId === null || isUuid(shadeId)) && Number.isInteger(quantity);
}

function normalizeCartItem({ packSizeId, shadeId, quantity }) {
  return { packSizeId: packSizeId.toLowerCase(), shadeId: shadeId?.toLowerCase(), quantity };
}

const validateCart = validateInput(
  checkInteger(body('version')),
  body('items', MALFORMED_MESSAGE)
    .custom((items) => Array.isArray(items) && items.every(isCartItem))
    .bail()
    .customSanitizer((items) => items.map(normalizeCartItem)),
);

function createCartRouter({ pool }) {
  const router = Router();

  router.get('/', async (req, res) => {
    sendData(res, await getCart(pool, req.accountId));
  });

  router.put('/', validateCart, async (req, res) => {
    sendData(res, await replaceCart(pool, req.accountId, req.input));
  });

  return router;
}

module.exports = { createCartRouter };
