// The API client fails a test when a response does not match openapi.yaml.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { openApi } = require('../../server/test/support/openapi');
const fixtures = require('../mock-server/fixtures');
const { getSelection, placeOrder, startSignedInMock } = require('./support/mock-server');

const SERVER_ONLY_PATHS = ['/ready', '/auth/reset'];
const ADDRESS = { label: 'Godown', lines: '2 Mill Lane', city: 'Pune', postcode: '411019' };

const REQUEST_BODIES = {
  signIn: ({ accounts }) => accounts[0],
  refreshTokens: ({ sessions }) => sessions[0],
  signOut: ({ sessions }) => sessions[0],
  requestPasswordReset: ({ accounts }) => accounts[0],
  updateAccount: () => ({ contactName: 'Meera Shah' }),
  savePushToken: () => ({ token: 'fake-token', platform: 'ios' }),
  createAddress: () => ADDRESS,
  updateAddress: () => ADDRESS,
  replaceCart: (data) => ({ version: 1, items: [{ ...getSelection(data), quantity: 2 }] }),
  placeOrder: ({ addresses }) => ({ cartVersion: 1, addressId: addresses[0].id }),
  saveFormula: (data) => ({ ...getSelection(data), label: 'Flat 4' }),
  saveScheme: ({ savedSchemes }) => savedSchemes[0],
  updateScheme: () => ({ name: 'Client B' }),
  redeemGift: ({ gifts }) => ({ giftId: gifts[0].id, quantity: 1 }),
};

function createPopulatedData() {
  const data = fixtures.createMockData();
  data.shades.push(fixtures.createShade());
  data.products.push(fixtures.createProduct());
  data.orders.push(fixtures.createOrder());
  data.savedFormulas.push(fixtures.createSavedFormula());
  data.savedSchemes.push(fixtures.createSavedScheme());
  data.redemptions.push(fixtures.createRedemption());
  data.pointTransactions.push(fixtures.createPointTransaction());
  fixtures.addCartLine(data, getSelection(data));
  return data;
}

function buildUrl(template, data) {
  const collectionName = template
    .split('/')[1]
    .replace(/-(.)/, (_, letter) => letter.toUpperCase());
  const path = template.replace('{id}', () => data[collectionName][0].id);
  return `${path}?${new URLSearchParams(getSelection(data))}`;
}

describe('responses', () => {
  const templates = Object.keys(openApi.paths).filter((path) => !SERVER_ONLY_PATHS.includes(path));
  for (const template of templates) {
    for (const [method, { operationId }] of Object.entries(openApi.paths[template])) {
      test(`${method.toUpperCase()} ${template} succeeds as openapi.yaml describes`, async (t) => {
        const { client, data } = await startSignedInMock(t, createPopulatedData());
        const body = REQUEST_BODIES[operationId]?.(data);

        const response = await client[method](buildUrl(template, data), body, {
          'Idempotency-Key': 'key',
        });

        assert.ok(response.ok, response.text);
      });
    }
  }

  test('an unchanged list is answered with 304', async (t) => {
    const { client } = await startSignedInMock(t);
    const { headers } = await client.get('/fan-decks');

    const response = await client.get('/fan-decks', { 'If-None-Match': headers.etag });

    assert.equal(response.status, 304);
  });

  test('a cursor continues a list where the previous page ended', async (t) => {
    const { client, data } = await startSignedInMock(t);
    data.orders.push(...['A', 'B', 'C'].map((number) => fixtures.createOrder({ number })));
    const { nextCursor } = (await client.get('/orders?limit=2')).body.data;

    const { items } = (await client.get(`/orders?cursor=${nextCursor}`)).body.data;

    assert.deepEqual(
      items.map(({ number }) => number),
      ['A'],
    );
  });

  test('order search ignores case, spaces and hyphens', async (t) => {
    const { client, data } = await startSignedInMock(t);
    const order = fixtures.createOrder({ lines: [{ shadeCode: 'EC-118' }] });
    data.orders.push(order, fixtures.createOrder());

    const { items } = (await client.get('/orders?search=ec%20118')).body.data;

    assert.deepEqual(
      items.map(({ id }) => id),
      [order.id],
    );
  });

  test("another account's order is not found", async (t) => {
    const { client, data } = await startSignedInMock(t);
    data.orders.push(fixtures.createOrder({ accountId: data.accounts[1].id }));

    const response = await client.get(`/orders/${data.orders[0].id}`);

    assert.equal(response.status, 404);
  });
});

describe('edits to the data', () => {
  test('a new base price stops checkout with the new totals', async (t) => {
    const { client, data } = await startSignedInMock(t);
    fixtures.addCartLine(data, getSelection(data));
    data.products[0].packSizes[0].basePrice = '410.00';

    const response = await placeOrder(client, data);

    assert.equal(response.body.code, 'prices_changed');
    assert.equal(response.body.data.subtotal, '449.00');
  });

  test('an inactive product makes its cart line unavailable', async (t) => {
    const { client, data } = await startSignedInMock(t);
    fixtures.addCartLine(data, getSelection(data));
    data.products[0].active = false;

    const response = await client.get('/cart');

    assert.equal(response.body.data.items[0].isAvailable, false);
  });

  test('a shade loses hasFormula with its formulas', async (t) => {
    const { client, data } = await startSignedInMock(t);
    data.formulas = [];

    const response = await client.get(`/shades/${data.shades[0].id}`);

    assert.equal(response.body.data.hasFormula, false);
  });

  test('a new announcement raises the unread count', async (t) => {
    const { client, data } = await startSignedInMock(t);
    data.announcements.push(fixtures.createAnnouncement());

    const response = await client.get('/me');

    assert.equal(response.body.data.unreadAnnouncementCount, 2);
  });

  test('a deactivated account is refused on its next request', async (t) => {
    const { client, data } = await startSignedInMock(t);
    data.accounts[0].active = false;

    const response = await client.get('/me');

    assert.equal(response.body.code, 'not_activated');
  });
});
