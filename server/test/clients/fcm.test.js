const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const jwt = require('jsonwebtoken');
const { createFcmClient, createFcmTokenProvider } = require('../../clients/fcm');
const { LARGEST_PUSH, ORDER_PUSH, RSA_KEYS, startFcmStub } = require('../support/gateway-stubs');

async function sendPush(t, { push = ORDER_PUSH, ...response } = {}) {
  const { url, requests } = await startFcmStub(t, response);
  const client = createFcmClient({
    url,
    projectId: 'tintwell',
    getAccessToken: async () => 'oauth-token',
  });
  return { result: await client.sendPush(push), request: requests[0] };
}

function createErrorBody(errorCode) {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return { error: { message: `Failed with ${errorCode}`, details: [detail] } };
}

/** Returns a token provider whose OAuth requests go to a stub. */
async function createTokenProvider(t) {
  const { url, requests } = await startFcmStub(t, {
    headers: { 'Content-Type': 'application/json' },
    body: { access_token: 'oauth-token', expires_in: 3600 },
  });
  const getAccessToken = createFcmTokenProvider(
    { clientEmail: 'push@example.com', privateKey: RSA_KEYS.privateKey },
    { fetchImplementation: (tokenUrl, { method, body }) => fetch(url, { method, body }) },
  );
  return { getAccessToken, requests };
}

describe('an FCM request', () => {
  test("goes to the project's endpoint with the OAuth token", async (t) => {
    const { request } = await sendPush(t);

    assert.equal(request.path, '/v1/projects/tintwell/messages:send');
    assert.equal(request.headers.authorization, 'Bearer oauth-token');
  });

  test("is a data message of strings, with the app's data as JSON in body", async (t) => {
    const { request } = await sendPush(t);

    assert.deepEqual(JSON.parse(request.body).message, {
      token: 'device-token',
      android: { priority: 'HIGH' },
      data: {
        title: ORDER_PUSH.title,
        message: ORDER_PUSH.body,
        channelId: 'default',
        body: JSON.stringify(ORDER_PUSH.data),
      },
    });
  });

  test('stays within 4,096 bytes for the largest announcement', async (t) => {
    const { request } = await sendPush(t, { push: LARGEST_PUSH });

    assert.ok(Buffer.byteLength(request.body) <= 4096);
  });
});

describe('an FCM response', () => {
  test('200 means sent', async (t) => {
    const { result } = await sendPush(t, { body: { name: 'projects/tintwell/messages/1' } });

    assert.deepEqual(result, { outcome: 'sent' });
  });

  for (const [status, errorCode, expectedOutcome] of [
    [404, 'UNREGISTERED', 'unregistered'],
    [404, 'UNSPECIFIED_ERROR', 'rejected'],
    [400, 'INVALID_ARGUMENT', 'rejected'],
    [401, 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
    [403, 'SENDER_ID_MISMATCH', 'rejected'],
    [429, 'QUOTA_EXCEEDED', 'retry'],
    [500, 'INTERNAL', 'retry'],
    [503, 'UNAVAILABLE', 'retry'],
  ]) {
    test(`${status} ${errorCode} means ${expectedOutcome}`, async (t) => {
      const { result } = await sendPush(t, { status, body: createErrorBody(errorCode) });

      assert.equal(result.outcome, expectedOutcome);
      assert.equal(result.reason, `FCM ${status}: Failed with ${errorCode}`);
    });
  }

  for (const [status, headers, expectedSeconds] of [
    [429, {}, 60],
    [429, { 'Retry-After': '120' }, 120],
    [429, { 'Retry-After': 'Fri, 01 Jan 2027 00:05:00 GMT' }, 300],
    [429, { 'Retry-After': 'later' }, 60],
    [503, { 'Retry-After': '30' }, 30],
  ]) {
    test(`${status} with ${JSON.stringify(headers)} asks for ${expectedSeconds} seconds`, async (t) => {
      t.mock.timers.enable({ apis: ['Date'], now: new Date('2027-01-01T00:00:00Z') });

      const { result } = await sendPush(t, { status, headers });

      assert.equal(result.retryAfterSeconds, expectedSeconds);
    });
  }

  test('502 with an HTML page leaves the delay to the backoff', async (t) => {
    const { result } = await sendPush(t, { status: 502, body: '<h1>Error</h1>' });

    assert.deepEqual(result, {
      outcome: 'retry',
      reason: 'FCM 502: Bad Gateway',
      retryAfterSeconds: undefined,
    });
  });

  test('that never arrives is an error', async (t) => {
    await assert.rejects(sendPush(t, { isDropped: true }), { code: 'ECONNRESET' });
  });
});

describe('the FCM token provider', () => {
  test('signs its request as the service account, for the messaging scope', async (t) => {
    const { getAccessToken, requests } = await createTokenProvider(t);

    await getAccessToken();

    const assertion = new URLSearchParams(requests[0].body).get('assertion');
    const { iss, scope } = jwt.verify(assertion, RSA_KEYS.publicKey);
    assert.equal(iss, 'push@example.com');
    assert.equal(scope, 'https://www.googleapis.com/auth/firebase.messaging');
  });

  test('reuses an access token that has not expired', async (t) => {
    const { getAccessToken, requests } = await createTokenProvider(t);
    await getAccessToken();

    const accessToken = await getAccessToken();

    assert.equal(accessToken, 'oauth-token');
    assert.equal(requests.length, 1);
  });
});
