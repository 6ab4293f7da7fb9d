const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const jwt = require('jsonwebtoken');
const { createApiClient } = require('../support/api-client');
const { assertApiError, assertFields, assertStatusCounts } = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext, signIn } = require('../support/context');
const { readRow, updateRow } = require('../support/factories');

const context = setUpTestContext();

function postRefresh({ refreshToken }) {
  return context.client.post('/auth/refresh', { refreshToken });
}

async function rotateTokens(tokens) {
  return (await postRefresh(tokens)).body.data;
}

function postLogout({ refreshToken }) {
  return context.client.post('/auth/logout', { refreshToken });
}

function requestAccount(accessToken) {
  return createApiClient(context.url, accessToken).get('/me');
}

function getSessionId({ accessToken }) {
  return jwt.decode(accessToken).sid;
}

async function readRemainingDays(client) {
  const { expiresAt } = await readRow(context.pool, 'sessions', getSessionId(client));
  return Math.round((expiresAt - Date.now()) / 86_400_000);
}

describe('an access token', () => {
  for (const [description, signToken] of [
    ['has expired', (claims) => jwt.sign(claims, context.config.jwtKey, { expiresIn: -1 })],
    ['was signed with another key', (claims) => jwt.sign(claims, 'another-key')],
    ['is unsigned', (claims) => jwt.sign(claims, null, { algorithm: 'none' })],
  ]) {
    test(`is refused if it ${description}`, async () => {
      const client = await createSignedInClient(context);

      const response = await requestAccount(signToken({ sid: getSessionId(client) }));

      assertApiError(response, 401, 'unauthorized');
    });
  }

  test('is refused as soon as the operator deactivates the account', async () => {
    const client = await createSignedInClient(context);

    await updateRow(context.pool, 'accounts', client.account.id, { active: false });

    assertApiError(await client.get('/me'), 403, 'not_activated');
  });

  test('is refused when its session has expired', async () => {
    const client = await createSignedInClient(context);

    await updateRow(context.pool, 'sessions', getSessionId(client), { expiresAt: 'yesterday' });

    assertApiError(await client.get('/me'), 401, 'unauthorized');
  });
});

describe('a refresh token', () => {
  test('is not stored in the clear', async () => {
    const client = await createSignedInClient(context);

    const session = await readRow(context.pool, 'sessions', getSessionId(client));

    assert.ok(!JSON.stringify(session).includes(client.refreshToken));
  });

  test('is valid for 60 days', async () => {
    assert.equal(await readRemainingDays(await createSignedInClient(context)), 60);
  });

  test('is exchanged for a working access token and a new refresh token', async () => {
    const client = await createSignedInClient(context);

    const { accessToken, refreshToken } = await rotateTokens(client);

    assert.notEqual(refreshToken, client.refreshToken);
    assertFields(await requestAccount(accessToken), { status: 200 });
  });

  test('has a successor that is valid for 60 days again', async () => {
    const client = await createSignedInClient(context);
    const expiresAt = new Date(Date.now() + 3_600_000);
    await updateRow(context.pool, 'sessions', getSessionId(client), { expiresAt });

    await rotateTokens(client);

    assert.equal(await readRemainingDays(client), 60);
  });

  test('stays valid while its successor is unused', async () => {
    const client = await createSignedInClient(context);
    await rotateTokens(client);

    assertFields(await postRefresh(client), { status: 200 });
  });

  test('replaces its unused successor when it is used again', async () => {
    const client = await createSignedInClient(context);
    const lostSuccessor = await rotateTokens(client);

    await rotateTokens(client);

    assertApiError(await postRefresh(lostSuccessor), 401, 'unauthorized');
  });

  test('is refused once its successor has been used', async () => {
    const client = await createSignedInClient(context);

    await rotateTokens(await rotateTokens(client));

    assertApiError(await postRefresh(client), 401, 'unauthorized');
  });

  test('has exactly one valid successor after 10 concurrent uses', async () => {
    const client = await createSignedInClient(context);

    const successors = await runConcurrently(10, () => rotateTokens(client));

    assertStatusCounts(await Promise.all(successors.map(postRefresh)), { 200: 1, 401: 9 });
  });

  test('and its successor do not both succeed when they race', async () => {
    const client = await createSignedInClient(context);
    const successor = await rotateTokens(client);

    const responses = await Promise.all([postRefresh(client), postRefresh(successor)]);

    assertStatusCounts(responses, { 200: 1, 401: 1 });
  });

  test('is refused after it expires', async () => {
    const client = await createSignedInClient(context);

    await updateRow(context.pool, 'sessions', getSessionId(client), { expiresAt: 'yesterday' });

    assertApiError(await postRefresh(client), 401, 'unauthorized');
  });

  test('is refused for a deactivated account', async () => {
    const client = await createSignedInClient(context);

    await updateRow(context.pool, 'accounts', client.account.id, { active: false });

    assertApiError(await postRefresh(client), 401, 'unauthorized');
  });
});

describe('POST /auth/logout', () => {
  test("revokes the session's access and refresh tokens", async () => {
    const client = await createSignedInClient(context);

    await postLogout(client);

    assertApiError(await client.get('/me'), 401, 'unauthorized');
    assertApiError(await postRefresh(client), 401, 'unauthorized');
  });

  test('accepts a token whose successor was lost', async () => {
    const client = await createSignedInClient(context);
    await rotateTokens(client);

    await postLogout(client);

    assertApiError(await client.get('/me'), 401, 'unauthorized');
  });

  test("leaves the account's other phone signed in", async () => {
    const firstPhone = await createSignedInClient(context);
    const secondPhone = await signIn(context, firstPhone.account);

    await postLogout(firstPhone);

    assertFields(await secondPhone.get('/me'), { status: 200 });
  });

  test('succeeds for an unknown token', async () => {
    assertFields(await postLogout({ refreshToken: 'unknown' }), { status: 200 });
  });
});
