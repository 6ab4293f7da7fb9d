const assert = require('node:assert/strict');
const { once } = require('node:events');
const http = require('node:http');
const { describe, test } = require('node:test');
const { createBarrier } = require('../support/barrier');
const { createAccount } = require('../support/factories');
const { EC_KEYS, startApnsStub } = require('../support/gateway-stubs');
const { setUpJobContext } = require('../support/job-context');
const { createOrderWithPhone, createPhone, setOrderStatus } = require('../support/push-factories');
const { startServer } = require('../support/server-process');
const { writeTemporaryFile } = require('../support/temporary-file');
const { waitUntil } = require('../support/wait-until');

const context = setUpJobContext();

async function beginShutdown(server) {
  server.sendSignal('SIGTERM');
  await server.waitForOutput(/Received SIGTERM/);
}

/** Opens a keep-alive request that the server has accepted, and leaves its body unsent. */
async function beginRequest(url) {
  const request = http.request(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    agent: new http.Agent({ keepAlive: true }),
  });
  await once(request, 'continue');
  return request;
}

describe('SIGTERM', () => {
  test('lets a request in progress finish before the process exits', async (t) => {
    const server = await startServer(t, context.config.databaseUrl);
    const { email, password } = await createAccount(context.pool);
    const request = await beginRequest(`${server.url}/auth/login`);

    await beginShutdown(server);
    const [response] = await once(request.end(JSON.stringify({ email, password })), 'response');

    assert.equal(response.statusCode, 200);
    assert.equal((await server.exit).exitCode, 0);
  });

  test('lets a running job finish before the process exits', async (t) => {
    const barrier = createBarrier();
    const server = await startServer(t, context.config.databaseUrl, { onSender: barrier.wait });
    const { email } = await createAccount(context.pool);
    await server.client.post('/auth/forgot', { email });
    await barrier.reached;

    await beginShutdown(server);
    barrier.release();

    assert.equal((await server.exit).exitCode, 0);
    assert.equal(server.inbox.messages.length, 1);
    const lockedJobs = await context.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
    assert.equal(lockedJobs.rowCount, 0);
  });

  test('is not cut short by a second signal', async (t) => {
    const server = await startServer(t, context.config.databaseUrl);
    const request = await beginRequest(`${server.url}/auth/forgot`);
    await beginShutdown(server);

    server.sendSignal('SIGTERM');
    const [response] = await once(request.end('{ "email": "a@example.com" }'), 'response');

    assert.equal(response.statusCode, 200);
  });
});

describe('a status change made while the server is down', () => {
  test('is pushed when the server starts', async (t) => {
    const gateway = await startApnsStub(t);
    const { account, order } = await createOrderWithPhone(context.pool);
    await createPhone(context.pool, account, { platform: 'ios' });
    await setOrderStatus(context.pool, order, 'Dispatched');

    await startServer(t, context.config.databaseUrl, {
      env: {
        APNS_URL: gateway.url,
        APNS_KEY_FILE: writeTemporaryFile('key.p8', EC_KEYS.privateKey),
        APNS_KEY_ID: 'KEY1234567',
        APNS_TEAM_ID: 'TEAM123456',
        APNS_TOPIC: 'com.example.tintwell',
        NODE_EXTRA_CA_CERTS: writeTemporaryFile('gateway.pem', gateway.ca),
      },
    });

    const request = await waitUntil(() => gateway.requests[0]);
    assert.equal(JSON.parse(request.body).body.orderId, order.id);
  });
});
