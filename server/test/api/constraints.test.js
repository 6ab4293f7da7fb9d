const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { runConcurrently } = require('../support/concurrency');
const { setUpTestContext } = require('../support/context');
const {
  createAccount,
  createAddress,
  createAnnouncement,
  createColorant,
  createFanDeck,
  createFormula,
  createGift,
  createOrder,
  createProduct,
  createShade,
  deleteRow,
  insertRow,
  readRow,
  updateRow,
} = require('../support/factories');

const context = setUpTestContext();

/** Returns the id of one new row per table, on the connection `database`. */
async function createRowIds(database) {
  const { id: accountId, authUid } = await createAccount(database);
  const { shadeId, productId, packSizeId } = await createFormula(database, { lines: [] });
  const { id: colorantId } = await createColorant(database);
  const { id: orderId } = await createOrder(database, { accountId });
  const { id: giftId } = await createGift(database);
  const ids = {
    company_settings: true,
    users: authUid,
    accounts: accountId,
    addresses: (await createAddress(database, { accountId, isDefault: true })).id,
    announcements: (await createAnnouncement(database)).id,
    fan_decks: (await createFanDeck(database)).id,
    shades: shadeId,
    products: productId,
    pack_sizes: packSizeId,
    colorants: colorantId,
    orders: orderId,
    gifts: giftId,
  };
  for (const [table, fields] of Object.entries({
    formula_lines: { shadeId, productId, colorantId, mlPerLitre: 12 },
    cart_items: { accountId, packSizeId, quantity: 1, unitPrice: 400 },
    order_lines: { orderId, productName: 'Primer', volumeMl: 1000, quantity: 1, unitPrice: 400 },
    order_events: { orderId, status: 'Confirmed' },
    redemptions: { accountId, giftId, quantity: 1, pointsSpent: 200 },
    saved_schemes: { accountId, name: 'Client A', roomTemplate: 'study', zoneShades: {} },
  })) {
    ids[table] = (await insertRow(database, table, fields)).id;
  }
  return ids;
}

describe("the operator's typing mistake", () => {
  for (const [table, field, value, constraint] of [
    ['company_settings', 'currency', 'Rs', 'currency_must_be_three_capital_letters'],
    ['company_settings', 'locale', 'en_IN', 'locale_must_be_language_hyphen_region'],
    ['company_settings', 'timeZone', 'IST', 'time_zone_must_be_area_slash_city'],
    ['company_settings', 'pointsEarnRate', -1, 'points_earn_rate_must_not_be_negative'],
    ['company_settings', 'pointsEarnRate', 'NaN', 'points_earn_rate_must_be_a_number'],
    ['users', 'email', 'anil@example.com ', 'login_email_must_be_one_address_without_spaces'],
    ['accounts', 'role', 'Dealer', 'role_must_be_retailer_dealer_or_distributor'],
    ['accounts', 'pointsBalance', -1, 'points_balance_must_not_be_negative'],
    ['shades', 'hex', 'A9C7BF', 'shade_hex_must_be_hash_rrggbb'],
    ['shades', 'hex', '#ABC', 'shade_hex_must_be_hash_rrggbb'],
    ['shades', 'hex', '#A9C7BG', 'shade_hex_must_be_hash_rrggbb'],
    ['colorants', 'hex', 'green', 'colorant_hex_must_be_hash_rrggbb'],
    ['colorants', 'pricePerMl', '-0.01', 'price_per_ml_must_not_be_negative'],
    ['colorants', 'pricePerMl', 'NaN', 'price_per_ml_must_be_a_number'],
    ['products', 'coverageSqMPerLitre', 0, 'coverage_must_be_positive'],
    ['products', 'coverageSqMPerLitre', 'NaN', 'coverage_must_be_a_number'],
    ['pack_sizes', 'volumeMl', 0, 'volume_ml_must_be_positive'],
    ['pack_sizes', 'basePrice', '-0.01', 'base_price_must_not_be_negative'],
    ['pack_sizes', 'basePrice', 'NaN', 'base_price_must_be_a_number'],
    ['pack_sizes', 'taxRate', 1, 'tax_rate_must_be_a_fraction_below_1'],
    ['pack_sizes', 'taxRate', 18, 'tax_rate_must_be_a_fraction_below_1'],
    ['pack_sizes', 'taxRate', '-0.18', 'tax_rate_must_be_a_fraction_below_1'],
    ['pack_sizes', 'taxRate', 'NaN', 'tax_rate_must_be_a_fraction_below_1'],
    ['formula_lines', 'mlPerLitre', 0, 'ml_per_litre_must_be_positive'],
    ['formula_lines', 'mlPerLitre', 'NaN', 'ml_per_litre_must_be_a_number'],
    ['cart_items', 'quantity', 1000, 'quantity_must_be_1_to_999'],
    ['cart_items', 'unitPrice', -1, 'unit_price_must_not_be_negative'],
    ['cart_items', 'unitPrice', 'NaN', 'unit_price_must_be_a_number'],
    ['cart_items', 'taxRate', 'NaN', 'tax_rate_must_be_a_fraction_below_1'],
    ['orders', 'tax', -1, 'order_amounts_must_not_be_negative'],
    ['orders', 'subtotal', 'NaN', 'order_amounts_must_be_numbers'],
    ['order_lines', 'quantity', 0, 'quantity_must_be_positive'],
    ['order_lines', 'unitPrice', -1, 'unit_price_must_not_be_negative'],
    ['order_lines', 'unitPrice', 'NaN', 'unit_price_must_be_a_number'],
    ['order_lines', 'taxRate', 'NaN', 'tax_rate_must_be_a_fraction_below_1'],
    ['order_events', 'status', 'Shipped', 'order_status_must_be_known'],
    ['saved_schemes', 'name', ' ', 'scheme_name_must_be_1_to_40_characters'],
    ['announcements', 'type', 'offer', 'type_must_be_announcement_promotion_or_product'],
    ['announcements', 'publishedAt', '-infinity', 'published_at_must_be_finite'],
    ['gifts', 'pointsCost', 0, 'points_cost_must_be_positive'],
    ['gifts', 'stock', -1, 'stock_must_not_be_negative'],
    ['gifts', 'maxPerRedemption', 0, 'max_per_redemption_must_be_positive'],
    ['redemptions', 'quantity', 0, 'quantity_must_be_positive'],
    ['redemptions', 'pointsSpent', 0, 'points_spent_must_be_positive'],
  ]) {
    test(`"${value}" in ${table}.${field} is refused by ${constraint}`, async () => {
      const ids = await createRowIds(context.pool);

      const update = updateRow(context.pool, table, ids[table], { [field]: value });

      await assert.rejects(update, { constraint });
    });
  }

  test('of an unknown time zone is refused', async () => {
    const update = context.pool.query("UPDATE company_settings SET time_zone = 'Asia/Pune'");

    await assert.rejects(update, /time zone "Asia\/Pune" not recognized/);
  });

  test('of an unknown gift in a redemption is refused', async () => {
    const { id: accountId } = await createAccount(context.pool);
    const fields = { accountId, giftId: randomUUID(), quantity: 1, pointsSpent: 200 };

    await assert.rejects(insertRow(context.pool, 'redemptions', fields), {
      constraint: 'redeemed_gift_must_exist',
    });
  });
});

describe('a duplicate', () => {
  for (const [table, fields, constraint] of [
    ['fan_decks', ['name'], 'fan_deck_name_must_be_unique'],
    ['shades', ['fanDeckId', 'code'], 'shade_code_must_be_unique_in_fan_deck'],
    ['products', ['name', 'baseName'], 'product_name_and_base_must_be_unique'],
    ['pack_sizes', ['productId', 'volumeMl'], 'pack_volume_must_be_unique_in_product'],
    ['colorants', ['code'], 'colorant_code_must_be_unique'],
    ['formula_lines', ['shadeId', 'productId', 'colorantId'], 'colorant_must_be_unique_in_formula'],
    ['orders', ['number'], 'order_number_must_be_unique'],
    ['accounts', ['customerCode'], 'customer_code_must_be_unique'],
    ['accounts', ['authUid'], 'login_must_have_one_account'],
    ['addresses', ['accountId', 'isDefault'], 'account_must_have_one_default_address'],
    ['cart_items', ['accountId', 'packSizeId', 'shadeId'], 'cart_line_must_be_unique'],
  ]) {
    test(`of ${table} (${fields.join(', ')}) is refused by ${constraint}`, async () => {
      const [firstIds, secondIds] = await runConcurrently(2, () => createRowIds(context.pool));
      const firstRow = await readRow(context.pool, table, firstIds[table]);
      const copiedFields = Object.fromEntries(fields.map((field) => [field, firstRow[field]]));

      const update = updateRow(context.pool, table, secondIds[table], copiedFields);

      await assert.rejects(update, { constraint });
    });
  }

  test('of a login e-mail in another letter case is refused', async () => {
    await insertRow(context.pool, 'users', { email: 'meera@example.com' });

    await assert.rejects(insertRow(context.pool, 'users', { email: 'Meera@Example.com' }), {
      constraint: 'login_email_must_be_unique',
    });
  });

  test('of a product without a base is refused', async () => {
    const fields = { name: 'Wall Primer', baseName: null };
    await createProduct(context.pool, fields);

    await assert.rejects(createProduct(context.pool, fields), {
      constraint: 'product_name_and_base_must_be_unique',
    });
  });

  test('of a product name in another base is accepted', async () => {
    const { name } = await createProduct(context.pool, { baseName: 'Pastel base' });

    await assert.doesNotReject(createProduct(context.pool, { name, baseName: 'Deep base' }));
  });

  test('of a shade code in another deck is accepted', async () => {
    const { code } = await createShade(context.pool);

    await assert.doesNotReject(createShade(context.pool, { code }));
  });

  test('of the settings row is refused', async () => {
    await assert.rejects(insertRow(context.pool, 'company_settings', { id: false }), {
      constraint: 'company_settings_must_have_one_row',
    });
  });
});

describe('a deletion', () => {
  for (const [description, table, expectedMessage] of [
    ['the settings row', 'company_settings', /must have one row/],
    ['a colorant in a formula', 'colorants', /colorant_in_a_formula_must_exist/],
    ['an account with orders', 'accounts', /account_with_(orders|redemptions)_must_exist/],
  ]) {
    test(`of ${description} is refused`, async () => {
      const ids = await createRowIds(context.pool);

      await assert.rejects(deleteRow(context.pool, table, ids[table]), expectedMessage);
    });
  }

  test('of a deck with shades is refused', async () => {
    const { fanDeckId } = await createShade(context.pool);

    await assert.rejects(deleteRow(context.pool, 'fan_decks', fanDeckId), {
      constraint: 'shade_must_belong_to_a_fan_deck',
    });
  });
});
