const { Router } = require('express');
const { body, query } = require('express-validator');
const {
  IDEMPOTENCY_KEY_CHECK,
  MALFORMED_MESSAGE,
  PAGE_CHECKS,
  checkInteger,
  checkText,
  checkUuid,
  validateInput,
} = require('../middleware/validate');
const {
  listGifts,
  listPointTransactions,
  listRedemptions,
  redeemGift,
} = require('../services/rewards');
const { sendData } = require('./respond');

const validateFilter = validateInput(
  PAGE_CHECKS,
  checkText(query('idempotencyKey', MALFORMED_MESSAGE).optional()),
);
const validateRedemption = validateInput(
  IDEMPOTENCY_KEY_CHECK,
  checkUuid(body('giftId')),
  checkInteger(body('quantity')),
  checkInteger(body('expectedPoints').optional()),
);

function createRewardsRouter({ pool }) {
  const router = Router();

  router.get('/gifts', async (req, res) => {
    sendData(res, await listGifts(pool));
  });

  router.get('/redemptions', validateFilter, async (req, res) => {
    sendData(res, await listRedemptions(pool, req.accountId, req.input));
  });

  router.post('/redemptions', validateRedemption, async (req, res) => {
    const request = { ...req.input, idempotencyKey: req.input['idempotency-key'] };
    const { redemption, isReplay } = await redeemGift(pool, req.accountId, request);
    sendData(res, redemption, isReplay ? 200 : 201);
  });

  router.get('/point-transactions', validateInput(PAGE_CHECKS), async (req, res) => {
    sendData(res, await listPointTransactions(pool, req.accountId, req.input));
  });

  return router;
}

module.exports = { createRewardsRouter };
