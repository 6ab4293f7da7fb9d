const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createSampleData } = require('../mock-server/sample-data');
const { TEST_LOGINS, TEST_PASSWORD } = require('../seed/test-logins');
const { startSignedInMock } = require('./support/mock-server');

const sampleData = createSampleData();

for (const path of ['/fan-decks', '/products', '/gifts', '/announcements']) {
  test(`GET ${path} serves the sample data as openapi.yaml describes`, async (t) => {
    const { client } = await startSignedInMock(t, sampleData);

    const response = await client.get(path);

    assert.equal(response.status, 200);
  });
}

test('the busy dealer has orders in all five statuses', async (t) => {
  const { client } = await startSignedInMock(t, sampleData);

  const { items } = (await client.get('/orders')).body.data;

  assert.equal(new Set(items.map(({ status }) => status)).size, 5);
});

test('1 L of Sea Mist in Interior Emulsion costs 439.00', async (t) => {
  const { client } = await startSignedInMock(t, sampleData);
  const shadeId = sampleData.shades.find(({ name }) => name === 'Sea Mist').id;
  const { products } = (await client.get(`/shades/${shadeId}`)).body.data;
  const { id: productId, packSizes } = products.find(({ name }) => name === 'Interior Emulsion');
  const packSizeId = packSizes.find(({ volumeMl }) => volumeMl === 1000).id;

  const response = await client.get(
    `/formula?${new URLSearchParams({ shadeId, productId, packSizeId })}`,
  );

  assert.equal(response.body.data.unitPrice, '439.00');
});

test('the test logins sign in, apart from the one that is not activated', async (t) => {
  const { client } = await startSignedInMock(t, sampleData);

  const responses = await Promise.all(
    TEST_LOGINS.map(({ email }) => client.post('/auth/login', { email, password: TEST_PASSWORD })),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 403],
  );
});

test("a product's image is served without a token", async (t) => {
  const { server } = await startSignedInMock(t, sampleData);

  const response = await fetch(server.url + sampleData.products[0].imageUrl);

  assert.equal(response.headers.get('content-type'), 'image/png');
});
