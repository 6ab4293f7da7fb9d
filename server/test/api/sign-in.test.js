const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const jwt = require('jsonwebtoken');
const { assertApiError, assertFields, assertInvalidFields } = require('../support/assertions');
const { beginOperatorTransaction, commitWhenBlocked } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext, signIn } = require('../support/context');
const { createAccount, updateRow } = require('../support/factories');

const context = setUpTestContext();

function postLogin({ email, password }) {
  return context.client.post('/auth/login', { email, password });
}

describe('POST /auth/login', () => {
  test("returns an access token for the login's account", async () => {
    const account = await createAccount(context.pool);

    const client = await signIn(context, account);

    assertFields(await client.getData('/me'), { id: account.id });
  });

  test('issues an access token that is valid for 15 minutes', async () => {
    const { accessToken } = await createSignedInClient(context);

    const { iat, exp } = jwt.decode(accessToken);

    assert.equal(exp - iat, 15 * 60);
  });

  test("ignores the e-mail's case and surrounding spaces", async () => {
    const { password } = await createAccount(context.pool, { email: 'Anil@example.com' });

    const response = await postLogin({ email: '  aNIL@Example.COM ', password });

    assert.equal(response.status, 200);
  });

  test('refuses a wrong password', async () => {
    const { email } = await createAccount(context.pool);

    const response = await postLogin({ email, password: 'wrong-password' });

    assertApiError(response, 401, 'invalid_credentials');
  });

  test('answers an unknown e-mail as it answers a wrong password', async () => {
    const { email } = await createAccount(context.pool);

    const knownResponse = await postLogin({ email, password: 'wrong-password' });
    const unknownResponse = await postLogin({ email: `x${email}`, password: 'wrong-password' });

    assertFields(unknownResponse, { status: knownResponse.status, body: knownResponse.body });
  });

  test('refuses a login that has no password yet', async () => {
    const account = await createAccount(context.pool);
    await updateRow(context.pool, 'users', account.authUid, { passwordHash: null });

    assertApiError(await postLogin(account), 401, 'invalid_credentials');
  });

  test("does not accept the office's contact e-mail", async () => {
    const { id, password } = await createAccount(context.pool);
    await updateRow(context.pool, 'accounts', id, { email: 'office@example.com' });

    const response = await postLogin({ email: 'office@example.com', password });

    assertApiError(response, 401, 'invalid_credentials');
  });

  for (const [description, fields] of [
    ['an inactive account', { active: false }],
    ['an account with a deletion request', { deletionRequestedAt: 'now' }],
    ['a login without an account', { authUid: null }],
  ]) {
    test(`answers "Account not activated" for ${description}`, async () => {
      const account = await createAccount(context.pool, fields);

      const response = await postLogin(account);

      assertApiError(response, 403, 'not_activated');
      assert.equal(response.body.message, 'Account not activated');
    });
  }

  test('does not reveal an inactive account without its password', async () => {
    const { email } = await createAccount(context.pool, { active: false });

    const response = await postLogin({ email, password: 'wrong-password' });

    assertApiError(response, 401, 'invalid_credentials');
  });

  test('refuses a password that is replaced while the sign-in runs', async (t) => {
    const account = await createAccount(context.pool);
    const transaction = await beginOperatorTransaction(t, context);
    await updateRow(transaction, 'users', account.authUid, { passwordHash: 'replaced' });

    const response = await commitWhenBlocked(context.pool, transaction, postLogin(account));

    assertApiError(response, 401, 'invalid_credentials');
  });

  test('names each empty field', async () => {
    assertInvalidFields(await postLogin({ email: ' ', password: '' }), ['email', 'password']);
  });
});
