const { createAccount, createOrder, createUniqueText, insertRow } = require('./factories');

/** Creates a session of `account` with a push token, and returns the push_tokens row. */
async function createPhone(pool, account, { platform = 'android' } = {}) {
  const session = await insertRow(pool, 'sessions', {
    userId: account.authUid,
    refreshTokenHash: createUniqueText('hash'),
    expiresAt: 'infinity',
  });
  const token = createUniqueText('device');
  return insertRow(pool, 'push_tokens', { sessionId: session.id, token, platform });
}

/** Creates an account with one signed-in phone and one Submitted order. */
async function createOrderWithPhone(pool, accountFields) {
  const account = await createAccount(pool, accountFields);
  const phone = await createPhone(pool, account);
  const order = await createOrder(pool, { accountId: account.id });
  return { account, phone, order };
}

function setOrderStatus(database, order, status) {
  return database.query('UPDATE orders SET status = $2 WHERE id = $1', [order.id, status]);
}

module.exports = { createPhone, createOrderWithPhone, setOrderStatus };
