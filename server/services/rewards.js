const { runTransaction } = require('../config/database');
const { createNotFoundError } = require('../utils/errors');
const { assertSameRequest, hashRequest } = require('../utils/idempotency');
const { buildPage, buildPageSql, getPageValues } = require('../utils/pagination');
const { priceRedemption } = require('../utils/redemption-rules');
const { lockAccount } = require('./account-lock');

const PAGE_SQL = buildPageSql('created_at');
const GIFT_COLUMNS = `
  id, name, image_url AS "imageUrl", points_cost AS "pointsCost", stock,
  max_per_redemption AS "maxPerRedemption"`;
const REDEMPTION_COLUMNS = `
  id, gift_id AS "giftId", gift_name AS "giftName", gift_image_url AS "giftImageUrl", quantity,
  points_spent AS "pointsSpent", status, status_note AS "statusNote", created_at AS "createdAt"`;

async function listGifts(pool) {
  const { rows } = await pool.query(
    `SELECT ${GIFT_COLUMNS} FROM gifts ORDER BY stock = 0, points_cost, name`,
  );
  return rows;
}

async function listRedemptions(pool, accountId, { idempotencyKey, ...page }) {
  const { rows } = await pool.query(
    `SELECT ${REDEMPTION_COLUMNS}, ${PAGE_SQL.cursor} FROM redemptions
     WHERE ${PAGE_SQL.condition} AND account_id = $4 AND ($5::text IS NULL OR idempotency_key = $5)
     ${PAGE_SQL.orderAndLimit}`,
    [...getPageValues(page), accountId, idempotencyKey],
  );
  return buildPage(rows, page);
}

async function listPointTransactions(pool, accountId, page) {
  const { rows } = await pool.query(
    `SELECT id, kind, amount, balance_after AS "balanceAfter", reason, order_id AS "orderId",
       created_at AS "createdAt", ${PAGE_SQL.cursor}
     FROM point_transactions WHERE ${PAGE_SQL.condition} AND account_id = $4
     ${PAGE_SQL.orderAndLimit}`,
    [...getPageValues(page), accountId],
  );
  return buildPage(rows, page);
}

async function findReplayedRedemption(client, accountId, { idempotencyKey, requestHash }) {
  const { rows } = await client.query(
    `SELECT ${REDEMPTION_COLUMNS}, request_hash AS "storedHash"
     FROM redemptions WHERE account_id = $1 AND idempotency_key = $2`,
    [accountId, idempotencyKey],
  );
  if (rows.length === 0) return null;
  const { storedHash, ...redemption } = rows[0];
  assertSameRequest({ storedHash, requestHash, data: redemption });
  return redemption;
}

async function lockGift(client, giftId) {
  const { rows } = await client.query(
    `SELECT ${GIFT_COLUMNS} FROM gifts WHERE id = $1 FOR NO KEY UPDATE`,
    [giftId],
  );
  if (rows.length === 0) throw createNotFoundError('gift');
  return rows[0];
}

function redeemGift(pool, accountId, { giftId, quantity, expectedPoints, idempotencyKey }) {
  const requestHash = hashRequest(giftId, quantity);
  return runTransaction(pool, async (client) => {
    const { pointsBalance } = await lockAccount(client, accountId);
    const replayed = await findReplayedRedemption(client, accountId, {
      idempotencyKey,
      requestHash,
    });
    if (replayed) return { redemption: replayed, isReplay: true };

    const gift = await lockGift(client, giftId);
    const pointsSpent = priceRedemption({ gift, quantity, expectedPoints, pointsBalance });
    const { rows } = await client.query(
      `INSERT INTO redemptions (account_id, gift_id, quantity, points_spent, idempotency_key, request_hash)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${REDEMPTION_COLUMNS}`,
      [accountId, giftId, quantity, pointsSpent, idempotencyKey, requestHash],
    );
    const [redemption] = rows;
    await client.query('UPDATE gifts SET stock = stock - $2 WHERE id = $1', [giftId, quantity]);
    await client.query(
      `SELECT record_point_transaction($1, 'spent', $2, $3, redemption_id => $4)`,
      [accountId, -pointsSpent, gift.name, redemption.id],
    );
    return { redemption, isReplay: false };
  });
}

module.exports = { listGifts, listRedemptions, listPointTransactions, redeemGift };
