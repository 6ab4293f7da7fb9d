const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createApp } = require('../../app');
const { createApiClient } = require('../support/api-client');
const { SILENT_LOGGER } = require('../support/database');
const { createAccount } = require('../support/factories');
const { listJobs, setUpJobContext } = require('../support/job-context');

const context = setUpJobContext();

async function requestReset(email, requestCount = 1) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => context.client.post('/auth/forgot', { email })),
  );
  return { status: responses[0].status, body: responses[0].body };
}

async function countJobs() {
  return (await listJobs(context.pool)).length;
}

describe('POST /auth/forgot', () => {
  test('enqueues a mail for an e-mail typed with capitals and spaces', async () => {
    await createAccount(context.pool, { email: 'Owner@example.com' });

    await requestReset('  oWNER@Example.COM ');

    assert.equal(await countJobs(), 1);
  });

  test('enqueues nothing for an unknown e-mail', async () => {
    await requestReset('nobody@example.com');

    assert.equal(await countJobs(), 0);
  });

  test('answers an unknown e-mail like a known one', async () => {
    const { email } = await createAccount(context.pool);

    assert.deepEqual(await requestReset('stranger@example.com'), await requestReset(email));
  });

  test('enqueues 5 mails for 12 concurrent requests', async () => {
    const { email } = await createAccount(context.pool);

    await requestReset(email, 12);

    assert.equal(await countJobs(), 5);
  });

  test('answers with success past the limit', async () => {
    const { email } = await createAccount(context.pool);
    await requestReset(email, 5);

    const response = await requestReset(email);

    assert.deepEqual(response, { status: 200, body: { success: true, data: null } });
  });

  test('counts every spelling of an e-mail against one limit', async () => {
    const { email } = await createAccount(context.pool);
    await requestReset(email, 5);

    await requestReset(email.toUpperCase());

    assert.equal(await countJobs(), 5);
  });

  test('holds the limit across server instances', async () => {
    const { email } = await createAccount(context.pool);
    const secondApp = createApp({ ...context, logger: SILENT_LOGGER });
    await requestReset(email, 5);

    await createApiClient(secondApp).post('/auth/forgot', { email });

    assert.equal(await countJobs(), 5);
  });

  for (const email of [undefined, ' ', ['a@example.com'], 'a\0@example.com']) {
    test(`refuses ${JSON.stringify(email)} as an e-mail`, async () => {
      const response = await requestReset(email);

      assert.equal(response.body.code, 'validation_failed');
    });
  }
});
