const { getPastTime } = require('../calendar');
const { createId, insertRows } = require('../rows');
const { DEALER_ACCOUNT, NEW_ACCOUNT } = require('./accounts');

// Each adjustment adds the points that bring the account to `balance`. The last one follows the
// dealer's last delivery and redemption, so a change of prices does not change the final balance.
const ADJUSTMENTS = [
  { daysAgo: 120, account: DEALER_ACCOUNT, balance: 2144, reason: 'Balance brought forward' },
  { daysAgo: 2, account: NEW_ACCOUNT, balance: 500, reason: 'Welcome to Tintwell' },
  { daysAgo: 1, account: DEALER_ACCOUNT, balance: 2480, reason: 'Quarterly volume bonus' },
];

const REDEMPTIONS = [
  { daysAgo: 2, giftName: 'Steel flask', quantity: 2, status: 'Requested' },
  {
    daysAgo: 9,
    giftName: 'Work backpack',
    quantity: 1,
    status: 'Approved',
    statusNote: 'It will come with your next delivery.',
  },
  {
    daysAgo: 19,
    giftName: 'Shop wall clock',
    quantity: 1,
    status: 'Rejected',
    statusNote: 'This batch arrived damaged. Your points are back in your balance.',
  },
  { daysAgo: 31, giftName: 'Site speaker', quantity: 1, status: 'Dispatched' },
  { daysAgo: 80, giftName: 'Monsoon umbrella', quantity: 2, status: 'Dispatched' },
];

async function adjustBalance(client, { account, balance, reason }) {
  await client.query(
    'SELECT adjust_points(customer_code, $2 - points_balance, $3) FROM accounts WHERE id = $1',
    [account.id, balance, reason],
  );
}

async function insertRedemption(client, row) {
  await insertRows(client, 'redemptions', [row]);
  await client.query(
    `SELECT record_point_transaction(account_id, 'spent', -points_spent, gift_name, NULL, id)
     FROM redemptions WHERE id = $1`,
    [row.id],
  );
}

async function updateRedemptionStatus(client, id, { status, statusNote }) {
  const sql = 'UPDATE redemptions SET status = $2, status_note = $3 WHERE id = $1';
  await client.query(sql, [id, status, statusNote]);
}

function createRedemptionEvents(catalogue, now, redemption) {
  const { daysAgo, giftName, quantity } = redemption;
  const gift = catalogue.gifts.find(({ name }) => name === giftName);
  const row = {
    id: createId('redemption', giftName),
    account_id: DEALER_ACCOUNT.id,
    gift_id: gift.id,
    quantity,
    points_spent: gift.points_cost * quantity,
    created_at: getPastTime(now, daysAgo, '18:20'),
  };
  return [
    { at: row.created_at, apply: (client) => insertRedemption(client, row) },
    {
      at: getPastTime(now, daysAgo - 1, '11:15'),
      apply: (client) => updateRedemptionStatus(client, row.id, redemption),
    },
  ];
}

/** Returns the events that adjust balances, request gifts and move the requests to their status. */
function createRewardEvents(catalogue, now) {
  return [
    ...ADJUSTMENTS.map((adjustment) => ({
      at: getPastTime(now, adjustment.daysAgo, '17:30'),
      apply: (client) => adjustBalance(client, adjustment),
    })),
    ...REDEMPTIONS.flatMap((redemption) => createRedemptionEvents(catalogue, now, redemption)),
  ];
}

module.exports = { createRewardEvents };
