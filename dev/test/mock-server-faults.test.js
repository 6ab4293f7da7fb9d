const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const timers = require('node:timers/promises');

const { addCartLine } = require('../mock-server/fixtures');
const { getSelection, placeOrder, startSignedInMock } = require('./support/mock-server');

function putSwitches(server, switches) {
  return fetch(`${server.url}/dev/faults`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(switches),
  });
}

describe('switches', () => {
  test('delayMs waits that long before a request is handled', async (t) => {
    const { client, faults } = await startSignedInMock(t);
    const setTimeout = t.mock.method(timers, 'setTimeout', async () => {});
    faults.delayMs = 2000;

    await client.get('/me');

    assert.deepEqual(setTimeout.mock.calls[0].arguments, [2000]);
  });

  test('isOffline destroys the socket', async (t) => {
    const { client, faults } = await startSignedInMock(t);
    faults.isOffline = true;

    await assert.rejects(client.get('/health'), { code: 'ECONNRESET' });
  });

  test('errorStatus is set over HTTP', async (t) => {
    const { client, server } = await startSignedInMock(t);

    await putSwitches(server, { errorStatus: 503 });

    assert.equal((await client.get('/me')).status, 503);
  });

  test('an offline server is brought back over HTTP', async (t) => {
    const { client, faults, server } = await startSignedInMock(t);
    faults.isOffline = true;

    await putSwitches(server, {});

    assert.equal((await client.get('/me')).status, 200);
  });
});

describe('faults for one request', () => {
  test('failNext fails only the next request to its route', async (t) => {
    const { client, faults } = await startSignedInMock(t);
    faults.failNext('GET /cart', 500);

    const responses = [
      await client.get('/me'),
      await client.get('/cart'),
      await client.get('/cart'),
    ];

    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 500, 200],
    );
  });

  test('dropNextResponse places an order that a retry then replays', async (t) => {
    const { client, data, faults } = await startSignedInMock(t);
    addCartLine(data, getSelection(data));
    faults.dropNextResponse('POST /orders');

    await assert.rejects(placeOrder(client, data), { code: 'ECONNRESET' });
    const retry = await placeOrder(client, data);

    assert.equal(retry.status, 200);
    assert.equal(data.orders.length, 1);
  });

  test('holdNext handles a request only after its release', async (t) => {
    const { client, data, faults, server } = await startSignedInMock(t);
    const releaseRequest = faults.holdNext('GET /me');
    const pendingResponse = client.get('/me');
    while (server.requests.at(-1).path !== '/me') await timers.setImmediate();

    data.accounts[0].pointsBalance = 700;
    releaseRequest();

    assert.equal((await pendingResponse).body.data.pointsBalance, 700);
  });

  test('expireAccessTokens refuses the access token and accepts the refresh token', async (t) => {
    const { client, data, faults } = await startSignedInMock(t);
    const { refreshToken } = data.sessions[0];

    faults.expireAccessTokens();

    assert.equal((await client.get('/me')).status, 401);
    assert.equal((await client.post('/auth/refresh', { refreshToken })).status, 200);
  });
});

test('requests records each request with its status', async (t) => {
  const { client, server } = await startSignedInMock(t);

  await client.patch('/me?source=test', { firmName: 'Lakeview Colours' });

  const { headers, ...request } = server.requests.at(-1);
  assert.match(headers.authorization, /^Bearer /);
  assert.deepEqual(request, {
    method: 'PATCH',
    path: '/me',
    query: { source: 'test' },
    body: { firmName: 'Lakeview Colours' },
    status: 200,
  });
});

test('reset restores the data, the faults and the request log', async (t) => {
  const { client, faults, server } = await startSignedInMock(t);
  faults.isOffline = true;
  faults.failNext('GET /health', 500);

  server.reset();

  assert.deepEqual(server.data.sessions, []);
  assert.deepEqual(server.requests, []);
  assert.equal((await client.get('/health')).status, 204);
});
