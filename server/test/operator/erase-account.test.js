const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  placeOrder,
  prepareCheckout,
  prepareOrder,
  putCart,
  redeemGift,
} = require('../support/dealer-actions');
const { createSignedInClient } = require('../support/context');
const {
  createAccount,
  createAnnouncement,
  createGift,
  createUniqueText,
  insertRow,
  updateRow,
} = require('../support/factories');
const { setUpOperatorContext } = require('../support/operator');
const { createPhone } = require('../support/push-factories');

const context = setUpOperatorContext();

function eraseAccount(account) {
  return context.operator.runSql('SELECT erase_account($1)', [account.customerCode]);
}

function recordDeletionRequest(account) {
  return context.operator.runSql(
    'UPDATE accounts SET deletion_requested_at = now() WHERE id = $1',
    [account.id],
  );
}

/** Searches every table, so personal details in a table that is added later fail these tests. */
async function listTablesContaining(text) {
  const { rows: tables } = await context.pool.query(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace::regnamespace::text IN ('public', 'graphile_worker')
     ORDER BY relname`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `SELECT FROM ${name} AS record WHERE strpos(record::text, $1) > 0`;
    if ((await context.pool.query(sql, [text])).rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Creates an erasable account that has used every feature, with `name` in each free text. */
async function createAccountWithHistory() {
  const { pool, operator } = context;
  const name = createUniqueText('meera');
  const { client, checkout, selection } = await prepareCheckout(context);
  const { account } = client;
  const email = `${name}@example.com`;
  await updateRow(pool, 'users', account.authUid, { email });
  await updateRow(pool, 'accounts', account.id, {
    firmName: name,
    contactName: name,
    phone: name,
    email,
  });
  await updateRow(pool, 'addresses', checkout.addressId, {
    label: name,
    lines: name,
    city: name,
    postcode: name,
  });
  const phone = await createPhone(pool, account);
  const order = (await placeOrder(client, { ...checkout, note: name })).body.data;
  await putCart(client, [{ ...selection, quantity: 1 }]);
  await client.post('/saved-formulas', { ...selection, label: name });
  await insertRow(pool, 'saved_schemes', {
    accountId: account.id,
    name,
    roomTemplate: 'study',
    zoneShades: {},
  });
  await client.put(`/announcements/${(await createAnnouncement(pool)).id}/read`);
  await context.client.post('/auth/forgot', { email });
  await insertRow(pool, 'delivery_failures', {
    userId: account.authUid,
    channel: 'mail',
    subject: 'Reset',
    reason: email,
    attemptCount: 1,
  });
  await operator.runSql('SELECT adjust_points($1, 500, $2)', [account.customerCode, name]);
  await redeemGift(client, await createGift(pool), 1);
  for (const [table, status] of [
    ['orders', 'Delivered'],
    ['redemptions', 'Dispatched'],
  ]) {
    await operator.runSql(
      `UPDATE ${table} SET status = $2, status_note = $3 WHERE account_id = $1`,
      [account.id, status, name],
    );
  }
  await recordDeletionRequest(account);
  return { account, name, order, phone };
}

test('leaves the personal details in no table', async () => {
  const { account, name } = await createAccountWithHistory();

  await eraseAccount(account);

  assert.deepEqual(await listTablesContaining(name), []);
});

test('removes the login with its sessions and waiting mail', async () => {
  const { account } = await createAccountWithHistory();

  await eraseAccount(account);

  assert.deepEqual(await listTablesContaining(account.authUid), []);
});

test('removes the push tokens with their waiting pushes', async () => {
  const { account, phone } = await createAccountWithHistory();

  await eraseAccount(account);

  assert.deepEqual(await listTablesContaining(phone.id), []);
});

test('leaves the account in the financial tables only', async () => {
  const { account } = await createAccountWithHistory();

  await eraseAccount(account);

  assert.deepEqual(await listTablesContaining(account.id), [
    'accounts',
    'orders',
    'point_transactions',
    'redemptions',
  ]);
});

test('keeps the number, lines and amounts of an order under the customer code', async () => {
  const { account, order } = await createAccountWithHistory();

  await eraseAccount(account);

  const rows = await context.operator.runSql(
    `SELECT number, unit_price, tax, total
     FROM accounts JOIN orders ON account_id = accounts.id JOIN order_lines ON order_id = orders.id
     WHERE customer_code = $1`,
    [account.customerCode],
  );
  assert.deepEqual(rows, [
    { number: order.number, unit_price: '424.00', tax: '76.32', total: '500.32' },
  ]);
});

test('leaves the details of other accounts', async () => {
  const { name } = await createAccountWithHistory();

  await eraseAccount((await createAccountWithHistory()).account);

  assert.deepEqual(await listTablesContaining(name), [
    'accounts',
    'addresses',
    'delivery_failures',
    'order_events',
    'orders',
    'point_transactions',
    'redemptions',
    'saved_formulas',
    'saved_schemes',
    'users',
  ]);
});

test('refuses an account that has not asked for deletion', async () => {
  const account = await createAccount(context.pool, { customerCode: 'DL-1' });

  await assert.rejects(eraseAccount(account), /DL-1 cannot be erased: it has no deletion request/);
});

test('names an order that is still open', async () => {
  const { client, order } = await prepareOrder(context);
  await recordDeletionRequest(client.account);

  await assert.rejects(
    eraseAccount(client.account),
    new RegExp(`order ${order.number} is Submitted`),
  );
});

test('names a redemption that is still pending', async () => {
  const client = await createSignedInClient(context, { pointsBalance: 500 });
  const { id } = (await redeemGift(client, await createGift(context.pool), 1)).body.data;
  await recordDeletionRequest(client.account);

  await assert.rejects(eraseAccount(client.account), new RegExp(`redemption ${id} is Requested`));
});

test('an erased account cannot be given a new login', async () => {
  await eraseAccount(
    await createAccount(context.pool, { customerCode: 'DL-2', deletionRequestedAt: 'now' }),
  );

  const change = context.operator.runSql(`SELECT change_login_email('DL-2', 'new@example.com')`);

  await assert.rejects(change, /Account DL-2 was erased on/);
});
