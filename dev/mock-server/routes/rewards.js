const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const { hashRequest } = require('../../../server/utils/idempotency');
const { priceRedemption } = require('../../../server/utils/redemption-rules');
const {
  findReplayedRow,
  getPage,
  getRowById,
  insertAccountRow,
  listAccountRows,
  matchesFilter,
  omitPrivateFields,
} = require('../collections');

const rewardsRouter = Router();

rewardsRouter.get('/gifts', ({ data }, res) => sendData(res, data.gifts));

rewardsRouter.get('/redemptions', (req, res) => {
  const redemptions = listAccountRows(req, 'redemptions').filter(({ idempotencyKey }) =>
    matchesFilter(idempotencyKey, req.query.idempotencyKey),
  );
  sendData(res, getPage(redemptions, req.query));
});

rewardsRouter.post('/redemptions', (req, res) => {
  const { data, account } = req;
  const { giftId, quantity, expectedPoints } = req.body;
  const requestHash = hashRequest(giftId, quantity);
  const replayedRedemption = findReplayedRow(req, 'redemptions', requestHash);
  if (replayedRedemption) return sendData(res, replayedRedemption);

  const gift = getRowById(data.gifts, giftId, 'gift');
  const pointsSpent = priceRedemption({
    gift,
    quantity,
    expectedPoints,
    pointsBalance: account.pointsBalance,
  });
  const createdAt = new Date().toISOString();
  gift.stock -= quantity;
  account.pointsBalance -= pointsSpent;
  insertAccountRow(req, 'pointTransactions', {
    kind: 'spent',
    amount: -pointsSpent,
    balanceAfter: account.pointsBalance,
    reason: gift.name,
    orderId: null,
    createdAt,
  });
  const redemption = insertAccountRow(req, 'redemptions', {
    giftId,
    giftName: gift.name,
    giftImageUrl: gift.imageUrl,
    quantity,
    pointsSpent,
    status: 'Requested',
    statusNote: null,
    createdAt,
    idempotencyKey: req.get('idempotency-key'),
    requestHash,
  });
  sendData(res, omitPrivateFields(redemption), 201);
});

rewardsRouter.get('/point-transactions', (req, res) => {
  sendData(res, getPage(listAccountRows(req, 'pointTransactions'), req.query));
});

module.exports = { rewardsRouter };
