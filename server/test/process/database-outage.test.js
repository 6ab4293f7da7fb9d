const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createBarrier } = require('../support/barrier');
const { createAccount } = require('../support/factories');
const { startDatabaseProxy } = require('../support/database-proxy');
const { enqueueJob, setUpJobContext } = require('../support/job-context');
const { startServer } = require('../support/server-process');
const { throwSmtpError } = require('../support/smtp-inbox');
const { waitUntil } = require('../support/wait-until');

const WORKER_DOWN_PATTERN = /The job worker could not start/;
const context = setUpJobContext();

async function startServerBehindProxy(t, smtpHooks) {
  const proxy = await startDatabaseProxy(t, context.config.databaseUrl);
  const server = await startServer(t, proxy.url, smtpHooks);
  // Leaves an idle connection in the pool for the outage to break.
  await server.client.get('/ready');
  return { proxy, server };
}

async function startServerInOutage(t) {
  const { proxy, server } = await startServerBehindProxy(t);
  proxy.beginOutage();
  return { proxy, server };
}

async function enqueueInvitation() {
  const { authUid: userId, email } = await createAccount(context.pool);
  await enqueueJob(context.pool, 'send_password_mail', { userId, kind: 'invitation' });
  return email;
}

describe('during a database outage', () => {
  test('the API answers 503', async (t) => {
    const { server } = await startServerInOutage(t);

    const response = await server.client.post('/auth/forgot', { email: 'a@example.com' });

    assert.deepEqual([response.status, response.body.code], [503, 'service_unavailable']);
  });

  test('the process is healthy but not ready', async (t) => {
    const { server } = await startServerInOutage(t);

    assert.equal((await server.client.get('/ready')).status, 503);
    assert.equal((await server.client.get('/health')).status, 204);
  });

  test('a password link shows a page that says to try again', async (t) => {
    const { server } = await startServerInOutage(t);

    const response = await server.client.get('/auth/reset?token=any');

    assert.equal(response.status, 503);
    assert.match(response.text, /<h1>Tintwell is busy just now/);
  });

  test('SIGTERM still ends the process cleanly', async (t) => {
    const { server } = await startServerInOutage(t);
    await server.waitForOutput(WORKER_DOWN_PATTERN);

    server.sendSignal('SIGTERM');

    assert.equal((await server.exit).exitCode, 0);
  });
});

describe('after a database outage', () => {
  test('the next request succeeds', async (t) => {
    const { proxy, server } = await startServerInOutage(t);
    await server.client.get('/ready');

    proxy.endOutage();

    assert.equal((await server.client.get('/ready')).status, 204);
  });

  test('a job that was enqueued meanwhile runs', async (t) => {
    const { proxy, server } = await startServerInOutage(t);
    await server.waitForOutput(WORKER_DOWN_PATTERN);
    const email = await enqueueInvitation();

    proxy.endOutage();

    assert.equal((await waitUntil(() => server.inbox.messages[0])).to.text, email);
  });

  test('a job whose failure could not be recorded runs again', async (t) => {
    const barrier = createBarrier();
    const onSender = t.mock.fn();
    onSender.mock.mockImplementationOnce(async () => {
      await barrier.wait();
      throwSmtpError(451, 'Try later');
    });
    const { proxy, server } = await startServerBehindProxy(t, { onSender });
    const email = await enqueueInvitation();
    await barrier.reached;
    proxy.beginOutage();
    barrier.release();
    await server.waitForOutput(/Failed to fail jobs/);

    proxy.endOutage();

    assert.equal((await waitUntil(() => server.inbox.messages[0])).to.text, email);
  });
});
