/**
 * Locks the account row to serialize its cart edits, checkouts, redemptions and address changes.
 * NO KEY UPDATE does not block inserts that only reference the account.
 */
async function lockAccount(client, accountId) {
  const { rows } = await client.query({
    name: 'lock-account',
    text: `SELECT cart_version AS "cartVersion", points_balance AS "pointsBalance"
           FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
    values: [accountId],
  });
  return rows[0];
}

module.exports = { lockAccount };
