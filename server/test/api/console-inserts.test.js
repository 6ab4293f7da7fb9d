const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { placeOrder } = require('../support/dealer-actions');
const { createUniqueText, insertRow } = require('../support/factories');

const context = setUpTestContext();

const TIMESTAMP = '2020-01-01T10:00:00Z';
const ADDRESS = { label: 'Shop', lines: '14 Market Road', city: 'Pune', postcode: '411002' };

async function insertAndGetId(table, fields) {
  return (await insertRow(context.pool, table, fields)).id;
}

async function insertCatalogue() {
  const name = createUniqueText('Console');
  const fanDeckId = await insertAndGetId('fan_decks', { name, sortOrder: 1 });
  const shadeId = await insertAndGetId('shades', { fanDeckId, code: 'CO-1', name, hex: '#a9c7bf' });
  const colorantId = await insertAndGetId('colorants', { code: name, name, pricePerMl: 2 });
  const productId = await insertAndGetId('products', {
    name,
    category: 'Interior',
    imageUrl: '/tin.png',
    tintable: true,
    active: true,
  });
  const packSizeId = await insertAndGetId('pack_sizes', {
    productId,
    volumeMl: 1000,
    basePrice: 400,
    taxRate: 0.18,
  });
  await insertAndGetId('formula_lines', { shadeId, productId, colorantId, mlPerLitre: 12 });
  const giftId = await insertAndGetId('gifts', {
    name,
    imageUrl: '/flask.png',
    pointsCost: 200,
    stock: 5,
    maxPerRedemption: 3,
  });
  const announcementId = await insertAndGetId('announcements', {
    type: 'promotion',
    title: name,
    body: name,
    publishedAt: TIMESTAMP,
  });
  return { fanDeckId, shadeId, productId, packSizeId, giftId, announcementId };
}

async function insertAccountRows(accountId, catalogueIds) {
  const { shadeId, productId, packSizeId, giftId, announcementId } = catalogueIds;
  const orderId = await insertAndGetId('orders', {
    number: createUniqueText('ORD'),
    accountId,
    addressSnapshot: ADDRESS,
    subtotal: 400,
    tax: 72,
    total: 472,
    status: 'Confirmed',
  });
  await insertAndGetId('order_events', { orderId, status: 'Submitted', at: TIMESTAMP });
  await insertAndGetId('cart_items', { accountId, packSizeId, quantity: 1, unitPrice: 400 });
  await insertAndGetId('announcement_reads', { accountId, announcementId });
  return {
    orderId,
    orderLineId: await insertAndGetId('order_lines', {
      orderId,
      productName: 'Primer',
      volumeMl: 1000,
      quantity: 1,
      unitPrice: 400,
    }),
    addressId: await insertAndGetId('addresses', { accountId, ...ADDRESS, isDefault: true }),
    formulaId: await insertAndGetId('saved_formulas', {
      accountId,
      shadeId,
      productId,
      packSizeId,
    }),
    schemeId: await insertAndGetId('saved_schemes', {
      accountId,
      name: 'Client A',
      roomTemplate: 'study',
      zoneShades: { walls: shadeId },
    }),
    redemptionId: await insertAndGetId('redemptions', {
      accountId,
      giftId,
      quantity: 1,
      pointsSpent: 200,
      status: 'Requested',
    }),
  };
}

/** Fills every table as the operator does, leaving out each column that only the server sets. */
async function insertCoreColumnsOnly() {
  const client = await createSignedInClient(context);
  const catalogueIds = await insertCatalogue();
  const accountRowIds = await insertAccountRows(client.account.id, catalogueIds);
  return { client, ids: { ...catalogueIds, ...accountRowIds } };
}

describe('rows inserted with only their core columns', () => {
  for (const [urlTemplate, idField] of [
    ['/fan-decks', 'fanDeckId'],
    ['/shades?fanDeckId=:fanDeckId', 'shadeId'],
    ['/shades/:shadeId', 'productId'],
    ['/products', 'packSizeId'],
    ['/formula?shadeId=:shadeId&productId=:productId&packSizeId=:packSizeId', 'packSizeId'],
    ['/gifts', 'giftId'],
    ['/announcements/:announcementId', 'announcementId'],
    ['/addresses', 'addressId'],
    ['/cart', 'packSizeId'],
    ['/orders', 'orderId'],
    ['/orders/:orderId', 'orderLineId'],
    ['/saved-formulas', 'formulaId'],
    ['/saved-schemes', 'schemeId'],
    ['/redemptions', 'redemptionId'],
  ]) {
    test(`are served by GET ${urlTemplate}`, async () => {
      const { client, ids } = await insertCoreColumnsOnly();

      const data = await client.getData(urlTemplate.replace(/:(\w+)/g, (_, field) => ids[field]));

      assert.match(JSON.stringify(data), new RegExp(ids[idField]));
    });
  }

  test('can be ordered', async () => {
    const { client, ids } = await insertCoreColumnsOnly();

    const response = await placeOrder(client, { cartVersion: 0, addressId: ids.addressId });

    assertFields(response.body.data, { status: 'Submitted', total: '472.00' });
  });
});
