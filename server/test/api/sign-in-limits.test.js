const { describe, test } = require('node:test');
const { createApp } = require('../../app');
const { createApiClient } = require('../support/api-client');
const { assertApiError, assertFields, assertStatusCounts } = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { setUpTestContext } = require('../support/context');
const { SILENT_LOGGER } = require('../support/database');
const { createAccount } = require('../support/factories');

// Behind one trusted proxy, X-Forwarded-For gives each test its own client address.
const context = setUpTestContext({ TRUST_PROXY: '1' });

function createSecondInstanceClient(configOverrides) {
  const config = { ...context.config, ...configOverrides };
  return createApiClient(createApp({ pool: context.pool, config, logger: SILENT_LOGGER }));
}

function postLogin({ email, password }, ipAddress, client = context.client) {
  return client.post('/auth/login', { email, password }, { 'X-Forwarded-For': ipAddress });
}

function failSignIns(count, { email }, ipAddress, client) {
  return runConcurrently(count, () => postLogin({ email, password: 'wrong' }, ipAddress, client));
}

describe('the limit per e-mail and IP address', () => {
  test('allows a sign-in after 9 failures', async () => {
    const account = await createAccount(context.pool);
    await failSignIns(9, account, '192.0.2.1');

    assertFields(await postLogin(account, '192.0.2.1'), { status: 200 });
  });

  test('refuses the right password after 10 failures', async () => {
    const account = await createAccount(context.pool);
    await failSignIns(10, account, '192.0.2.2');

    assertApiError(await postLogin(account, '192.0.2.2'), 429, 'rate_limited');
  });

  test('adds up failures on two app instances', async () => {
    const account = await createAccount(context.pool);
    await failSignIns(5, account, '192.0.2.3');
    await failSignIns(5, account, '192.0.2.3', createSecondInstanceClient());

    assertApiError(await postLogin(account, '192.0.2.3'), 429, 'rate_limited');
  });

  test('answers only 10 of 20 concurrent wrong passwords', async () => {
    const account = await createAccount(context.pool);

    const responses = await failSignIns(20, account, '192.0.2.4');

    assertStatusCounts(responses, { 401: 10, 429: 10 });
  });

  test('counts every spelling of the e-mail together', async () => {
    const account = await createAccount(context.pool);
    await failSignIns(10, { email: ` ${account.email.toUpperCase()} ` }, '192.0.2.5');

    assertApiError(await postLogin(account, '192.0.2.5'), 429, 'rate_limited');
  });

  test('does not count successful sign-ins', async () => {
    const account = await createAccount(context.pool);

    const responses = await runConcurrently(12, () => postLogin(account, '192.0.2.6'));

    assertStatusCounts(responses, { 200: 12 });
  });

  test('does not affect the same e-mail at another address', async () => {
    const account = await createAccount(context.pool);
    await failSignIns(10, account, '192.0.2.7');

    assertFields(await postLogin(account, '192.0.2.8'), { status: 200 });
  });

  test('does not affect another e-mail at the same address', async () => {
    await failSignIns(10, await createAccount(context.pool), '192.0.2.9');

    assertFields(await postLogin(await createAccount(context.pool), '192.0.2.9'), { status: 200 });
  });

  for (const [minutes, status] of [
    [14, 429],
    [15, 200],
  ]) {
    test(`answers ${status} when ${minutes} minutes have passed`, async (t) => {
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
      const account = await createAccount(context.pool);
      await failSignIns(10, account, '192.0.2.10');

      t.mock.timers.tick(minutes * 60_000);

      assertFields(await postLogin(account, '192.0.2.10'), { status });
    });
  }

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const client = createSecondInstanceClient({ trustProxy: false });
    const account = await createAccount(context.pool);
    await failSignIns(10, account, '192.0.2.11', client);

    assertApiError(await postLogin(account, '192.0.2.12', client), 429, 'rate_limited');
  });
});

describe('the limit per IP address', () => {
  test('refuses any e-mail after 200 failures', async () => {
    const accounts = await runConcurrently(20, () => createAccount(context.pool));
    const failures = [];
    for (const account of accounts)
      failures.push(...(await failSignIns(10, account, '192.0.2.20')));

    const response = await postLogin(await createAccount(context.pool), '192.0.2.20');

    assertStatusCounts(failures, { 401: 200 });
    assertApiError(response, 429, 'rate_limited');
  });
});
