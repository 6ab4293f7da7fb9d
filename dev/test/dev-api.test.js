const assert = require('node:assert/strict');
const { once } = require('node:events');
const { after, before, describe, test } = require('node:test');
const express = require('express');
const { createApiClient } = require('../../server/test/support/api-client');
const { createTestConfig } = require('../../server/test/support/config');
const { SILENT_LOGGER, createTestDatabase } = require('../../server/test/support/database');
const { createAccount } = require('../../server/test/support/factories');
const {
  createOrderWithPhone,
  setOrderStatus,
} = require('../../server/test/support/push-factories');
const { waitUntil } = require('../../server/test/support/wait-until');
const { createDevApi } = require('../create-dev-api');

let database, devApi, server, baseUrl;

before(async () => {
  database = await createTestDatabase();
  const parentApp = express();
  server = parentApp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}/api`;
  const config = createTestConfig({ DATABASE_URL: database.url, PUBLIC_URL: baseUrl });
  devApi = await createDevApi({ pool: database.pool, config, logger: SILENT_LOGGER });
  parentApp.use('/api', devApi.app);
});

after(async () => {
  server.close();
  await devApi.stop();
  await database.drop();
});

async function fetchPushes(query = '') {
  return (await fetch(`${baseUrl}/dev/pushes${query}`)).json();
}

/** Dispatches a new order and waits until the worker has pushed it. */
async function dispatchOrder() {
  const { order, phone } = await createOrderWithPhone(database.pool);
  await setOrderStatus(database.pool, order, 'Dispatched');
  await waitUntil(() => devApi.sentPushes.some((push) => push.token === phone.token));
  return { order, phone };
}

describe('GET /dev/pushes', () => {
  test('lists the pushes that were sent after the given id', async () => {
    await dispatchOrder();
    const { lastId } = await fetchPushes();
    const { order, phone } = await dispatchOrder();

    const { pushes } = await fetchPushes(`?after=${lastId}`);

    assert.deepEqual(pushes, [
      {
        id: lastId + 1,
        token: phone.token,
        title: `Order ${order.number} dispatched`,
        body: 'Your order is on its way.',
        data: { type: 'order', orderId: order.id, status: 'Dispatched' },
      },
    ]);
  });

  test('returns only the last id when no id is given', async () => {
    await dispatchOrder();

    const body = await fetchPushes();

    assert.deepEqual(body, { lastId: devApi.sentPushes.at(-1).id, pushes: [] });
  });
});

describe('the development API', () => {
  for (const path of ['/dev/pushes', '/dev/images/steel-flask.png']) {
    test(`lets any origin load ${path}`, async () => {
      const response = await fetch(`${baseUrl}${path}`, { method: 'HEAD' });

      assert.equal(response.status, 200);
      assert.equal(response.headers.get('access-control-allow-origin'), '*');
      assert.equal(response.headers.get('cross-origin-resource-policy'), null);
    });
  }

  test('keeps a reset mail whose link opens under the path prefix', async () => {
    const { email } = await createAccount(database.pool);

    await createApiClient(baseUrl).post('/auth/forgot', { email });

    const mail = await waitUntil(() => devApi.sentMail.find(({ to }) => to === email));
    const response = await fetch(mail.text.match(/http\S+/)[0]);
    assert.equal(response.status, 200);
  });
});
