const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const supertest = require('supertest');
const { createApp } = require('../../app');
const { createPool } = require('../../config/database');
const { createApiClient } = require('../support/api-client');
const { assertApiError, assertColumn, assertFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { SILENT_LOGGER, replaceDatabaseName } = require('../support/database');
const { placeOrder, prepareCheckout } = require('../support/dealer-actions');
const { waitUntil } = require('../support/wait-until');

const context = setUpTestContext({ CORS_ORIGINS: 'https://preview.example.com' });

/** Returns a client of a second app instance, and the lines that it logs. */
function createLoggedClient({ pool = context.pool, accessToken } = {}) {
  const logs = { info: [], error: [] };
  const logger = { info: (line) => logs.info.push(line), error: (line) => logs.error.push(line) };
  const app = createApp({ pool, config: context.config, logger });
  return { client: createApiClient(app, accessToken), logs };
}

describe('health checks', () => {
  function createClientWithoutDatabase(t) {
    const databaseUrl = replaceDatabaseName(context.config.databaseUrl, 'tintwell_missing');
    const pool = createPool({ databaseUrl, logger: SILENT_LOGGER });
    t.after(() => pool.end());
    return createLoggedClient({ pool });
  }

  test('GET /health answers 204 without the database', async (t) => {
    const { client } = createClientWithoutDatabase(t);

    assertFields(await client.get('/health'), { status: 204 });
  });

  test('GET /ready answers 204 when the database answers', async () => {
    assertFields(await context.client.get('/ready'), { status: 204 });
  });

  test('GET /ready answers 503 without the database, and logs why', async (t) => {
    const { client, logs } = createClientWithoutDatabase(t);

    assertApiError(await client.get('/ready'), 503, 'service_unavailable');
    assert.match(logs.error[0], /database "tintwell_missing" does not exist/);
  });
});

describe('the request log', () => {
  test('has the method, path, status and time, and no query string', async () => {
    const { client, logs } = createLoggedClient();

    await client.get('/orders?search=private');

    assert.match(await waitUntil(() => logs.info[0]), /^GET \/orders 401 [\d.]+ ms$/);
  });

  test('leaves out GET /health', async () => {
    const { client, logs } = createLoggedClient();

    await client.get('/health');
    await client.get('/ready');

    assert.match(await waitUntil(() => logs.info[0]), /^GET \/ready /);
  });
});

describe('errors', () => {
  function postBodyOfSize(byteCount) {
    const body = '{"refreshToken":"unknown"}'.padEnd(byteCount);
    return context.client.post('/auth/logout', body, { 'Content-Type': 'application/json' });
  }

  test('a body of 100 KB is accepted', async () => {
    assertFields(await postBodyOfSize(102_400), { status: 200 });
  });

  test('a body above 100 KB is refused', async () => {
    assertApiError(await postBodyOfSize(102_401), 413, 'payload_too_large');
  });

  for (const path of ['/products', '/shades', '/fan-decks', '/gifts', '/announcements']) {
    test(`POST ${path} is not found, because dealers only read it`, async () => {
      const { accessToken } = await createSignedInClient(context);

      const response = await supertest(context.url)
        .post(path)
        .auth(accessToken, { type: 'bearer' });

      assertApiError(response, 404, 'not_found');
    });
  }

  /** Places an order whose last write fails inside PostgreSQL. */
  async function placeFailingOrder(t) {
    const { client, checkout } = await prepareCheckout(context);
    await context.pool.query(
      'ALTER TABLE accounts ADD CONSTRAINT injected_fault CHECK (false) NOT VALID',
    );
    t.after(() => context.pool.query('ALTER TABLE accounts DROP CONSTRAINT injected_fault'));
    const { client: loggedClient, logs } = createLoggedClient({ accessToken: client.accessToken });
    return { client, logs, response: await placeOrder(loggedClient, checkout) };
  }

  test('an unexpected error is logged, and hidden from the user', async (t) => {
    const { response, logs } = await placeFailingOrder(t);

    assertApiError(response, 500, 'internal_error');
    assert.doesNotMatch(response.text, /injected_fault/);
    assert.match(logs.error[0], /^POST \/orders failed: .*injected_fault/);
  });

  test('a checkout that fails halfway keeps the cart and leaves no order', async (t) => {
    const { client } = await placeFailingOrder(t);

    assertColumn((await client.getData('/cart')).items, 'quantity', [1]);
    assertFields(await client.getData('/orders'), { items: [] });
  });
});

describe('headers', () => {
  test("an account's data is never cached", async () => {
    const client = await createSignedInClient(context);

    assertFields((await client.get('/cart')).headers, { 'cache-control': 'no-store' });
  });

  test('a listed origin may read responses and their ETags', async () => {
    const origin = 'https://preview.example.com';

    const { headers } = await context.client.get('/health', { Origin: origin });

    assertFields(headers, {
      'access-control-allow-origin': origin,
      'access-control-expose-headers': 'ETag',
    });
  });

  test('another origin may not read responses', async () => {
    const { headers } = await context.client.get('/health', { Origin: 'https://example.org' });

    assert.equal(headers['access-control-allow-origin'], undefined);
  });
});
