const { Router } = require('express');
const { body, query } = require('express-validator');
const {
  ID_CHECK,
  IDEMPOTENCY_KEY_CHECK,
  MALFORMED_MESSAGE,
  PAGE_CHECKS,
  checkEnum,
  checkInteger,
  checkOptionalText,
  checkText,
  checkUuid,
  validateInput,
} = require('../middleware/validate');
const { addOrderToCart } = require('../services/cart');
const { placeOrder } = require('../services/checkout');
const { cancelOrder, getOrder, listOrders } = require('../services/orders');
const { sendData } = require('./respond');

const ORDER_STATUSES = ['Submitted', 'Confirmed', 'Dispatched', 'Delivered', 'Cancelled'];
const MAX_NOTE_LENGTH = 500;

const validateFilter = validateInput(
  PAGE_CHECKS,
  checkEnum(query('status').optional(), ORDER_STATUSES),
  checkText(query('idempotencyKey', MALFORMED_MESSAGE).optional()),
  checkOptionalText(query('search', MALFORMED_MESSAGE)),
);
const validateCheckout = validateInput(
  IDEMPOTENCY_KEY_CHECK,
  checkInteger(body('cartVersion')),
  checkUuid(body('addressId')),
  checkOptionalText(body('note', MALFORMED_MESSAGE), MAX_NOTE_LENGTH),
);

function createOrdersRouter({ pool }) {
  const router = Router();

  router.get('/', validateFilter, async (req, res) => {
    sendData(res, await listOrders(pool, req.accountId, req.input));
  });

  router.post('/', validateCheckout, async (req, res) => {
    const checkout = { ...req.input, idempotencyKey: req.input['idempotency-key'] };
    const { order, isReplay } = await placeOrder(pool, req.accountId, checkout);
    sendData(res, order, isReplay ? 200 : 201);
  });

  router.get('/:id', validateInput(ID_CHECK), async (req, res) => {
    sendData(res, await getOrder(pool, req.accountId, req.input.id));
  });

  router.post('/:id/cancel', validateInput(ID_CHECK), async (req, res) => {
    sendData(res, await cancelOrder(pool, req.accountId, req.input.id));
  });

  router.post('/:id/reorder', validateInput(ID_CHECK), async (req, res) => {
    sendData(res, await addOrderToCart(pool, req.accountId, req.input.id));
  });

  return router;
}

module.exports = { createOrdersRouter };
