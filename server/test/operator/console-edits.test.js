const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertColumn, assertFields } = require('../support/assertions');
const { createSignedInClient } = require('../support/context');
const { prepareOrder, redeemGift } = require('../support/dealer-actions');
const { createFormula, createGift } = require('../support/factories');
const { sendDuePushes } = require('../support/job-context');
const { setUpOperatorContext } = require('../support/operator');
const { createOrderWithPhone } = require('../support/push-factories');

const context = setUpOperatorContext();

function setStatus(table, { id }, status, note) {
  return context.operator.runSql(
    `UPDATE ${table} SET status = $2, status_note = $3 WHERE id = $1`,
    [id, status, note],
  );
}

async function prepareRedemption() {
  const client = await createSignedInClient(context, { pointsBalance: 500 });
  const gift = await createGift(context.pool, { name: 'Tool box' });
  return { client, redemption: (await redeemGift(client, gift, 2)).body.data };
}

describe('a status change', () => {
  test('shows its note in the order’s timeline', async () => {
    const { client, order } = await prepareOrder(context);

    await setStatus('orders', order, 'Dispatched', 'Docket 4471');

    assertColumn((await client.getData(`/orders/${order.id}`)).events, 'note', [
      null,
      'Docket 4471',
    ]);
  });

  test('shows its note in the redemption history', async () => {
    const { client, redemption } = await prepareRedemption();

    await setStatus('redemptions', redemption, 'Rejected', 'Discontinued');

    assertColumn((await client.getData('/redemptions')).items, 'statusNote', ['Discontinued']);
  });

  test('notifies the dealer’s phone', async () => {
    const { order, phone } = await createOrderWithPhone(context.pool);

    await setStatus('orders', order, 'Confirmed');

    assertColumn(await sendDuePushes(context), 'token', [phone.token]);
  });
});

describe('deleting catalogue rows', () => {
  test('leaves an order as it was', async () => {
    const { client, order } = await prepareOrder(context);

    await context.operator.runSql(
      'DELETE FROM shades; DELETE FROM fan_decks; DELETE FROM products; DELETE FROM colorants',
    );

    assert.deepEqual(await client.getData(`/orders/${order.id}`), order);
  });

  test('leaves a redemption its gift’s name and points', async () => {
    const { client } = await prepareRedemption();

    await context.operator.runSql('DELETE FROM gifts');

    assertFields((await client.getData('/redemptions')).items[0], {
      giftName: 'Tool box',
      pointsSpent: 400,
    });
  });

  test('leaves a redemption refundable', async () => {
    const { client, redemption } = await prepareRedemption();
    await context.operator.runSql('DELETE FROM gifts');

    await setStatus('redemptions', redemption, 'Rejected');

    assertFields(await client.getData('/me'), { pointsBalance: 500 });
  });
});

describe('a constraint error names the rule and the value', () => {
  for (const [sql, message, detail] of [
    ['UPDATE pack_sizes SET tax_rate = 18', /tax_rate_must_be_a_fraction_below_1/, /18\.0000/],
    ['UPDATE pack_sizes SET base_price = -5', /base_price_must_not_be_negative/, /-5\.00/],
    ["UPDATE shades SET hex = 'green'", /shade_hex_must_be_hash_rrggbb/, /green/],
    ['DELETE FROM colorants', /colorant_in_a_formula_must_exist/, /still referenced/],
    ['DELETE FROM fan_decks', /shade_must_belong_to_a_fan_deck/, /still referenced/],
  ]) {
    test(sql, async () => {
      await createFormula(context.pool);

      await assert.rejects(context.operator.runSql(sql), { message, detail });
    });
  }
});
