const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertColumn, assertFields } = require('../support/assertions');
const { createSignedInClient } = require('../support/context');
const {
  placeOrder,
  prepareCheckout,
  prepareOrder,
  putCart,
  redeemGift,
} = require('../support/dealer-actions');
const {
  createAccount,
  createFormula,
  createGift,
  createOrder,
  createPackSize,
  createProduct,
  createShade,
  updateRow,
  withdrawFormula,
} = require('../support/factories');
const { setUpOperatorContext } = require('../support/operator');

const context = setUpOperatorContext();

function selectRows(view, column, value) {
  return context.operator.runSql(`SELECT * FROM ${view} WHERE ${column} = $1`, [value]);
}

describe('open_orders', () => {
  test('lists unfinished orders, oldest first', async () => {
    const { id: accountId, customerCode } = await createAccount(context.pool);
    for (const status of ['Dispatched', 'Delivered', 'Submitted', 'Cancelled', 'Confirmed']) {
      await createOrder(context.pool, { accountId, status });
    }

    const rows = await selectRows('open_orders', 'customer_code', customerCode);

    assertColumn(rows, 'status', ['Dispatched', 'Submitted', 'Confirmed']);
  });

  test('shows where to deliver', async () => {
    const { order } = await prepareOrder(context);

    const rows = await selectRows('open_orders', 'order_number', order.number);

    assertColumn(rows, 'delivery_address', ['14 Market Road, Pune, 411002']);
  });
});

describe('tint_sheets', () => {
  async function orderItem(item) {
    const { client, checkout } = await prepareCheckout(context);
    const cart = (await putCart(client, [item])).body.data;
    return (await placeOrder(client, { ...checkout, cartVersion: cart.version })).body.data;
  }

  test('gives each colorant for one pack and for all packs', async () => {
    const selection = await createFormula(context.pool, {
      packSize: { volumeMl: 4000 },
      lines: [{ mlPerLitre: '3' }, { mlPerLitre: '12' }],
    });
    const order = await orderItem({ ...selection, quantity: 5 });

    const rows = await selectRows('tint_sheets', 'order_number', order.number);

    assertColumn(rows, 'ml_per_pack', ['48.00', '12.00']);
    assertColumn(rows, 'ml_for_all_packs', ['240.00', '60.00']);
  });

  test('lists an untinted line without a colorant', async () => {
    const order = await orderItem({
      packSizeId: (await createPackSize(context.pool)).id,
      quantity: 2,
    });

    const [row] = await selectRows('tint_sheets', 'order_number', order.number);

    assertFields(row, { line_number: 1, quantity: 2, colorant_code: null });
  });

  test('keeps the formula as it was ordered', async () => {
    const { order, selection } = await prepareOrder(context);
    await withdrawFormula(context.pool, selection);

    const rows = await selectRows('tint_sheets', 'order_number', order.number);

    assertColumn(rows, 'ml_per_pack', ['12.00']);
  });
});

test('pending_redemptions lists unfinished redemptions, also of an account without an address', async () => {
  const client = await createSignedInClient(context, { pointsBalance: 1000 });
  const gift = await createGift(context.pool);
  for (const status of ['Approved', 'Rejected', 'Requested', 'Dispatched']) {
    const { id } = (await redeemGift(client, gift, 1)).body.data;
    await updateRow(context.pool, 'redemptions', id, { status });
  }

  const rows = await selectRows(
    'pending_redemptions',
    'customer_code',
    client.account.customerCode,
  );

  assertColumn(rows, 'status', ['Approved', 'Requested']);
});

describe('deletion_requests', () => {
  test('lists a request with the counts that delay its erasure', async () => {
    const { client } = await prepareOrder(context);
    await client.post('/me/deletion-request');

    const [row] = await selectRows(
      'deletion_requests',
      'customer_code',
      client.account.customerCode,
    );

    assertFields(row, { open_order_count: 1, pending_redemption_count: 0 });
  });

  test('omits an erased account', async () => {
    const { customerCode } = await createAccount(context.pool, {
      deletionRequestedAt: 'now',
      erasedAt: 'now',
    });

    assert.deepEqual(await selectRows('deletion_requests', 'customer_code', customerCode), []);
  });
});

test('account_logins shows that a dealer has not set a password', async () => {
  const account = await createAccount(context.pool);
  await updateRow(context.pool, 'users', account.authUid, { passwordHash: null });

  const [row] = await selectRows('account_logins', 'customer_code', account.customerCode);

  assertFields(row, { login_email: account.email, has_password: false });
});

describe('catalogue_gaps', () => {
  async function assertGaps(name, expectedGaps) {
    assertColumn(await selectRows('catalogue_gaps', 'name', name), 'gap', expectedGaps);
  }

  test('lists a shade with no formula', async () => {
    await createShade(context.pool, { name: 'Dune' });

    await assertGaps('Dune', ['Shade has no formula']);
  });

  test('lists a shade whose only formula is not on sale', async () => {
    await createFormula(context.pool, { shade: { name: 'Kelp' }, packSize: { active: false } });

    await assertGaps('Kelp', ['Shade has no formula']);
  });

  test('lists a product with no pack size', async () => {
    await createProduct(context.pool, { name: 'Floor Coat' });

    await assertGaps('Floor Coat', ['Product has no pack size']);
  });

  test('lists a product whose formulas are hidden because it is not tintable', async () => {
    const { productId } = await createFormula(context.pool);
    await updateRow(context.pool, 'products', productId, { name: 'Enamel', tintable: false });

    await assertGaps('Enamel', ['Product has formulas but is not tintable']);
  });

  test('omits an inactive product', async () => {
    await createProduct(context.pool, { name: 'Distemper', active: false });

    await assertGaps('Distemper', []);
  });
});
