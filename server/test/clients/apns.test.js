const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const jwt = require('jsonwebtoken');
const { createApnsClient } = require('../../clients/apns');
const { EC_KEYS, LARGEST_PUSH, ORDER_PUSH, startApnsStub } = require('../support/gateway-stubs');

const MINUTE_MS = 60 * 1000;
const CREDENTIALS = {
  key: EC_KEYS.privateKey,
  keyId: 'KEY1234567',
  teamId: 'TEAM123456',
  topic: 'com.example.tintwell',
};

async function createClient(t, response) {
  const { url, ca, requests } = await startApnsStub(t, response);
  const client = createApnsClient({ ...CREDENTIALS, url, ca });
  t.after(() => client.close());
  return { client, requests };
}

describe('an APNs request', () => {
  test('names the device, the topic and the push type', async (t) => {
    const { client, requests } = await createClient(t);

    await client.sendPush(ORDER_PUSH);

    assert.equal(requests[0].path, '/3/device/device-token');
    assert.equal(requests[0].headers['apns-topic'], 'com.example.tintwell');
    assert.equal(requests[0].headers['apns-push-type'], 'alert');
  });

  test("has an alert, and the app's data in a top-level body object", async (t) => {
    const { client, requests } = await createClient(t);

    await client.sendPush(ORDER_PUSH);

    assert.deepEqual(JSON.parse(requests[0].body), {
      aps: { alert: { title: ORDER_PUSH.title, body: ORDER_PUSH.body }, sound: 'default' },
      body: ORDER_PUSH.data,
    });
  });

  test('stays within 4,096 bytes for the largest announcement', async (t) => {
    const { client, requests } = await createClient(t);

    await client.sendPush(LARGEST_PUSH);

    assert.ok(Buffer.byteLength(requests[0].body) <= 4096);
  });

  test('carries an ES256 provider token of the team and the key', async (t) => {
    const { client, requests } = await createClient(t);

    await client.sendPush(ORDER_PUSH);

    const providerToken = requests[0].headers.authorization.replace('bearer ', '');
    const { header, payload } = jwt.verify(providerToken, EC_KEYS.publicKey, { complete: true });
    assert.deepEqual([header.alg, header.kid, payload.iss], ['ES256', 'KEY1234567', 'TEAM123456']);
  });

  for (const { title, minuteCount, expectedTokenCount } of [
    { title: 'reuses', minuteCount: 20, expectedTokenCount: 1 },
    { title: 'renews', minuteCount: 59, expectedTokenCount: 2 },
  ]) {
    test(`${title} the provider token after ${minuteCount} minutes`, async (t) => {
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
      const { client, requests } = await createClient(t);
      await client.sendPush(ORDER_PUSH);

      t.mock.timers.tick(minuteCount * MINUTE_MS);
      await client.sendPush(ORDER_PUSH);

      const providerTokens = new Set(requests.map(({ headers }) => headers.authorization));
      assert.equal(providerTokens.size, expectedTokenCount);
    });
  }
});

describe('an APNs response', () => {
  test('200 means sent', async (t) => {
    const { client } = await createClient(t, { status: 200 });

    assert.deepEqual(await client.sendPush(ORDER_PUSH), { outcome: 'sent' });
  });

  for (const [status, apnsReason, expected] of [
    [410, 'Unregistered', { outcome: 'unregistered' }],
    [400, 'BadDeviceToken', { outcome: 'rejected' }],
    [403, 'InvalidProviderToken', { outcome: 'rejected' }],
    [413, 'PayloadTooLarge', { outcome: 'rejected' }],
    [403, 'ExpiredProviderToken', { outcome: 'retry' }],
    [429, 'TooManyRequests', { outcome: 'retry' }],
    [500, 'InternalServerError', { outcome: 'retry', retryAfterSeconds: 900 }],
    [503, 'ServiceUnavailable', { outcome: 'retry', retryAfterSeconds: 900 }],
  ]) {
    test(`${status} ${apnsReason} gives ${JSON.stringify(expected)} after one request`, async (t) => {
      const { client, requests } = await createClient(t, { status, body: { reason: apnsReason } });

      const { reason, ...result } = await client.sendPush(ORDER_PUSH);

      assert.deepEqual(result, expected);
      assert.equal(requests.length, 1);
    });
  }

  test("gives the gateway's status and reason for a rejection", async (t) => {
    const { client } = await createClient(t, { status: 400, body: { reason: 'BadTopic' } });

    assert.equal((await client.sendPush(ORDER_PUSH)).reason, 'APNs 400: BadTopic');
  });

  test('that never arrives means retry', async (t) => {
    const { client } = await createClient(t, { isDropped: true });

    assert.equal((await client.sendPush(ORDER_PUSH)).outcome, 'retry');
  });
});
