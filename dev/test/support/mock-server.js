const { createApiClient } = require('../../../server/test/support/api-client');
const { startMockServer } = require('../../mock-server');

/** Starts a mock server for one test. `client` is signed in to the first account. */
async function startSignedInMock(t, data) {
  const server = await startMockServer({ data });
  t.after(server.close);
  const { email, password } = server.data.accounts[0];
  const response = await createApiClient(server.url).post('/auth/login', { email, password });
  const client = createApiClient(server.url, response.body.data.accessToken);
  return { server, client, data: server.data, faults: server.faults };
}

/** Sea Mist in 1 L of Interior Emulsion. */
function getSelection({ shades: [shade], products: [product] }) {
  return { shadeId: shade.id, productId: product.id, packSizeId: product.packSizes[0].id };
}

function placeOrder(client, data) {
  const checkout = { cartVersion: 1, addressId: data.addresses[0].id };
  return client.post('/orders', checkout, { 'Idempotency-Key': 'checkout-key' });
}

module.exports = { startSignedInMock, getSelection, placeOrder };
