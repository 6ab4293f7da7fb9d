const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const {
  assertApiError,
  assertColumn,
  assertFields,
  assertInvalidFields,
  assertStatusCounts,
} = require('../support/assertions');
const {
  beginOperatorTransaction,
  commitWhenBlocked,
  runConcurrently,
} = require('../support/concurrency');
const { createSignedInClient, setUpTestContext, signIn } = require('../support/context');
const { prepareOrder } = require('../support/dealer-actions');
const { readRow, updateRow } = require('../support/factories');

const context = setUpTestContext();

describe('GET /me', () => {
  test('returns the trade record', async () => {
    const fields = {
      firmName: 'Sunrise Hardware',
      role: 'retailer',
      customerCode: 'RT-2318',
      pointsBalance: 500,
    };
    const client = await createSignedInClient(context, fields);

    assertFields(await client.getData('/me'), fields);
  });

  test("returns the login's e-mail, not the office's contact detail", async () => {
    const client = await createSignedInClient(context, { email: 'login@example.com' });

    await updateRow(context.pool, 'accounts', client.account.id, { email: 'office@example.com' });

    assertFields(await client.getData('/me'), { email: 'login@example.com' });
  });

  test("returns the company's default settings", async () => {
    const client = await createSignedInClient(context);

    const { company } = await client.getData('/me');

    assertFields(company, {
      currency: 'INR',
      locale: 'en-IN',
      timeZone: 'Asia/Kolkata',
      pointsEarnRate: '0',
    });
  });
});

describe('PATCH /me', () => {
  async function patchNewAccount(changes) {
    const client = await createSignedInClient(context);
    return client.patch('/me', changes);
  }

  test('changes only the fields that it is sent', async () => {
    const client = await createSignedInClient(context);
    const previousAccount = await client.getData('/me');
    const changes = { firmName: "D'Souza & Sons; <Paints>", notifyOrders: false };

    await client.patch('/me', changes);

    assert.deepEqual(await client.getData('/me'), { ...previousAccount, ...changes });
  });

  test('ignores the fields that belong to the operator', async () => {
    const client = await createSignedInClient(context);
    const previousAccount = await client.getData('/me');

    await client.patch('/me', { pointsBalance: 9000, role: 'distributor', email: 'x@example.com' });

    assert.deepEqual(await client.getData('/me'), previousAccount);
  });

  test('trims a name', async () => {
    const response = await patchNewAccount({ contactName: '  Meera Nair ' });

    assert.equal(response.body.data.contactName, 'Meera Nair');
  });

  test('accepts a name of 200 characters, counting an emoji as one', async () => {
    assertFields(await patchNewAccount({ firmName: '🎨'.repeat(200) }), { status: 200 });
  });

  for (const phone of ['+91 (20) 5550-1042', '98220.12345', '020 5550 1042 ext. 7', '९८२२०१२३४५']) {
    test(`keeps the phone number ${phone} as it was typed`, async () => {
      const response = await patchNewAccount({ phone });

      assert.equal(response.body.data.phone, phone);
    });
  }

  for (const [description, changes] of [
    ['a blank name', { contactName: '  ' }],
    ['a null name', { contactName: null }],
    ['a name of 201 characters', { firmName: 'x'.repeat(201) }],
    ['a NUL character', { firmName: 'Lake\0view' }],
    ['a lone surrogate', { firmName: 'Lake\ud83c' }],
    ['an array for a string', { firmName: ['Lakeview'] }],
    ['a phone number with 5 digits', { phone: '12-345' }],
    ['a string for a boolean', { notifyAnnouncements: 'false' }],
  ]) {
    test(`refuses ${description}`, async () => {
      assertInvalidFields(await patchNewAccount(changes), Object.keys(changes));
    });
  }
});

describe('POST /me/deletion-request', () => {
  test('flags the account for the operator', async () => {
    const client = await createSignedInClient(context);

    await client.post('/me/deletion-request');

    const account = await readRow(context.pool, 'accounts', client.account.id);
    assert.ok(account.deletionRequestedAt instanceof Date);
  });

  test('ends the session on a second phone', async () => {
    const firstPhone = await createSignedInClient(context);
    const secondPhone = await signIn(context, firstPhone.account);

    await firstPhone.post('/me/deletion-request');

    assertApiError(await secondPhone.get('/me'), 401, 'unauthorized');
  });

  test("keeps the account's orders", async () => {
    const { client, order } = await prepareOrder(context);

    await client.post('/me/deletion-request');

    assertFields(await readRow(context.pool, 'orders', order.id), { status: 'Submitted' });
  });
});

describe('PUT /me/push-token', () => {
  function putPushToken(client, token) {
    return client.put('/me/push-token', { token, platform: 'android' });
  }

  async function assertPushTokens({ account }, expectedTokens) {
    const { rows } = await context.pool.query(
      `SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id
       WHERE user_id = $1 ORDER BY token`,
      [account.authUid],
    );
    assertColumn(rows, 'token', expectedTokens);
  }

  test("keeps a token for each of an account's phones", async () => {
    const client = await createSignedInClient(context);

    await putPushToken(client, 'counter-phone');
    await putPushToken(await signIn(context, client.account), 'owner-phone');

    await assertPushTokens(client, ['counter-phone', 'owner-phone']);
  });

  test("replaces the session's previous token", async () => {
    const client = await createSignedInClient(context);
    await putPushToken(client, 'old-token');

    await putPushToken(client, 'new-token');

    await assertPushTokens(client, ['new-token']);
  });

  test('moves a token to the account that registers it last', async () => {
    const [previousClient, nextClient] = await runConcurrently(2, () =>
      createSignedInClient(context),
    );
    await putPushToken(previousClient, 'shared-phone');

    await putPushToken(nextClient, 'shared-phone');

    await assertPushTokens(previousClient, []);
    await assertPushTokens(nextClient, ['shared-phone']);
  });

  test('accepts concurrent registrations of one session', async () => {
    const client = await createSignedInClient(context);

    const responses = await runConcurrently(6, (index) => putPushToken(client, `race-${index}`));

    assertStatusCounts(responses, { 200: 6 });
  });

  test('has its token deleted at sign-out', async () => {
    const client = await createSignedInClient(context);
    await putPushToken(client, 'signed-out');

    await client.post('/auth/logout', { refreshToken: client.refreshToken });

    const result = await context.pool.query("SELECT FROM push_tokens WHERE token = 'signed-out'");
    assert.equal(result.rowCount, 0);
  });

  test('is refused when its session is revoked while it runs', async (t) => {
    const client = await createSignedInClient(context);
    const transaction = await beginOperatorTransaction(t, context);
    await transaction.query('DELETE FROM sessions WHERE user_id = $1', [client.account.authUid]);

    const response = await commitWhenBlocked(
      context.pool,
      transaction,
      putPushToken(client, 'late'),
    );

    assertApiError(response, 401, 'unauthorized');
  });

  test('refuses an unknown platform', async () => {
    const client = await createSignedInClient(context);

    const response = await client.put('/me/push-token', { token: 'fake-token', platform: 'web' });

    assertInvalidFields(response, ['platform']);
  });
});
