const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { assertApiError } = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { placeOrder, prepareCheckout, redeemGift } = require('../support/dealer-actions');
const { createGift, updateRow } = require('../support/factories');
const {
  OPERATIONS,
  buildValidRequest,
  createPopulatedAccount,
  sendOperation,
} = require('../support/operations');

const context = setUpTestContext();

const PRIVATE_RESOURCES = ['addresses', 'orders', 'saved-formulas', 'saved-schemes'];
const PAGED_PATHS = [
  '/orders',
  '/saved-formulas',
  '/saved-schemes',
  '/redemptions',
  '/point-transactions',
];
const ACCOUNT_PATHS = ['/me', '/addresses', '/cart', '/announcements', ...PAGED_PATHS];
const OPERATIONS_WITH_ID = OPERATIONS.filter(({ path }) => path.includes('{id}'));

function readAccountData({ client }) {
  return Promise.all(ACCOUNT_PATHS.map((path) => client.getData(path)));
}

/** Sends `sender`'s valid request, with `id` in its path. */
async function sendWithId(operation, sender, id) {
  const request = await buildValidRequest(context, operation, sender);
  return sendOperation(context, operation, { ...request, path: { id } });
}

describe('without an access token', () => {
  for (const { name, method, path } of OPERATIONS.filter(({ isPublic }) => !isPublic)) {
    test(`${name} is refused`, async () => {
      const response = await context.client[method](path.replace('{id}', randomUUID()));

      assertApiError(response, 401, 'unauthorized');
    });
  }
});

describe('with an unknown id', () => {
  for (const operation of OPERATIONS_WITH_ID) {
    test(`${operation.name} is not found`, async () => {
      const sender = await createPopulatedAccount(context);

      assertApiError(await sendWithId(operation, sender, randomUUID()), 404, 'not_found');
    });
  }
});

describe("with another account's id", () => {
  for (const operation of OPERATIONS_WITH_ID) {
    if (!PRIVATE_RESOURCES.includes(operation.resourceName)) continue;

    test(`${operation.name} is not found and changes nothing`, async () => {
      const [owner, sender] = await runConcurrently(2, () => createPopulatedAccount(context));
      const previousData = await readAccountData(owner);

      const response = await sendWithId(operation, sender, owner.rowIds[operation.resourceName]);

      assertApiError(response, 404, 'not_found');
      assert.deepEqual(await readAccountData(owner), previousData);
    });
  }

  test('POST /orders does not find the address', async () => {
    const [owner, sender] = await runConcurrently(2, () => prepareCheckout(context));

    const response = await placeOrder(sender.client, owner.checkout);

    assertApiError(response, 404, 'not_found');
  });
});

describe("a valid write that also names another account's id in its body", () => {
  for (const operation of OPERATIONS.filter(({ method }) => method !== 'get')) {
    test(`${operation.name} succeeds and leaves that account alone`, async () => {
      const [owner, sender] = await runConcurrently(2, () => createPopulatedAccount(context));
      const previousData = await readAccountData(owner);
      const request = await buildValidRequest(context, operation, sender);
      const id = owner.rowIds[operation.resourceName];
      const body = { ...request.body, id, accountId: owner.client.account.id };

      const response = await sendOperation(context, operation, { ...request, body });

      assert.ok(response.ok, response.text);
      assert.deepEqual(await readAccountData(owner), previousData);
    });
  }
});

test("a new account's lists hold none of another account's rows", async () => {
  await createPopulatedAccount(context);
  const client = await createSignedInClient(context);

  assert.deepEqual(await client.getData('/addresses'), []);
  for (const path of ['/cart', ...PAGED_PATHS]) {
    assert.deepEqual((await client.getData(path)).items, [], path);
  }
});

test("a key look-up does not find another account's order or redemption", async () => {
  const { client: owner, checkout } = await prepareCheckout(context);
  await updateRow(context.pool, 'accounts', owner.account.id, { pointsBalance: 200 });
  await placeOrder(owner, checkout, 'known-key');
  await redeemGift(owner, await createGift(context.pool), 1, 'known-key');
  const client = await createSignedInClient(context);

  for (const url of ['/orders?idempotencyKey=known-key', '/redemptions?idempotencyKey=known-key']) {
    assert.equal((await owner.getData(url)).items.length, 1);
    assert.equal((await client.getData(url)).items.length, 0);
  }
});
