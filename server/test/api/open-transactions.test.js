const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createApp } = require('../../app');
const { createPool } = require('../../config/database');
const { createApiClient } = require('../support/api-client');
const { assertApiError, assertColumn, assertFields } = require('../support/assertions');
const {
  beginOperatorTransaction,
  commitWhenBlocked,
  waitUntilBlocked,
} = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { SILENT_LOGGER } = require('../support/database');
const { placeOrder, prepareCheckout, putCart } = require('../support/dealer-actions');
const { createCartItems, deleteRow, updateRow } = require('../support/factories');

const context = setUpTestContext();

describe("the operator's open transaction", () => {
  async function prepareLockedAccount(t) {
    const prepared = await prepareCheckout(context);
    const transaction = await beginOperatorTransaction(t, context);
    await updateRow(transaction, 'accounts', prepared.client.account.id, {
      phone: '020 5550 0000',
    });
    return { ...prepared, transaction };
  }

  test("on an account gives its checkout 503, and lets other accounts' checkouts pass", async (t) => {
    const { client, checkout } = await prepareLockedAccount(t);
    const other = await prepareCheckout(context);
    const blockedResponse = placeOrder(client, checkout);
    await waitUntilBlocked(context.pool, 1);

    const otherResponse = await placeOrder(other.client, other.checkout);

    assert.equal(otherResponse.status, 201);
    assertApiError(await blockedResponse, 503, 'service_unavailable');
  });

  test('does not starve a read when blocked requests fill the connection pool', async (t) => {
    const { client } = await prepareLockedAccount(t);
    const { databaseUrl } = context.config;
    const pool = createPool({ databaseUrl, logger: SILENT_LOGGER, max: 1 });
    t.after(() => pool.end());
    const app = createApp({ pool, config: context.config, logger: SILENT_LOGGER });
    const smallPoolClient = createApiClient(app, client.accessToken);
    const blockedResponse = smallPoolClient.patch('/me', { notifyOrders: false });
    await waitUntilBlocked(context.pool, 1);

    const responses = await Promise.all([blockedResponse, smallPoolClient.get('/cart')]);

    assertColumn(responses, 'status', [503, 200]);
  });

  test('that commits in time lets the waiting checkout pass', async (t) => {
    const { client, checkout, transaction } = await prepareLockedAccount(t);

    const response = await commitWhenBlocked(
      context.pool,
      transaction,
      placeOrder(client, checkout),
    );

    assert.equal(response.status, 201);
  });

  test('on a price does not block a checkout at the committed price', async (t) => {
    const { client, selection, checkout } = await prepareCheckout(context);
    const transaction = await beginOperatorTransaction(t, context);
    await updateRow(transaction, 'pack_sizes', selection.packSizeId, { basePrice: '999.00' });

    const response = await placeOrder(client, checkout);

    assertFields(response.body.data, { status: 'Submitted', subtotal: '424.00' });
  });

  test('that deletes a pack size while it is added to a cart gives a retryable 503', async (t) => {
    const client = await createSignedInClient(context);
    const items = await createCartItems(context.pool, 1);
    const transaction = await beginOperatorTransaction(t, context);
    await deleteRow(transaction, 'pack_sizes', items[0].packSizeId);

    const response = await commitWhenBlocked(context.pool, transaction, putCart(client, items));

    assertApiError(response, 503, 'service_unavailable');
    assertApiError(await putCart(client, items), 422, 'item_unavailable');
  });
});
