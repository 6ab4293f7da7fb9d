const { findItem } = require('../seed/accounts/find-item');
const { SAMPLE_ORDERS } = require('../seed/accounts/sample-orders');
const { getPastTime } = require('../seed/calendar');
const { createCatalogue } = require('../seed/catalogue');
const { createId } = require('../seed/rows');
const { TEST_LOGINS } = require('../seed/test-logins');
const { findPricedItem } = require('./carts');
const { createAccount, createMockData, createOrder } = require('./fixtures');

const UNREAD_ANNOUNCEMENT_COUNT = 2;

function convertToCamelCase(row) {
  const entries = Object.entries(row).map(([column, value]) => [
    column.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries);
}

/** PostgreSQL returns rates with four decimals. */
function formatRate(rate) {
  return Number(rate).toFixed(4);
}

function buildProducts(catalogue) {
  const packSizes = catalogue.pack_sizes.map(convertToCamelCase);
  return catalogue.products
    .map(convertToCamelCase)
    .sort(
      (first, second) =>
        first.sortOrder - second.sortOrder || first.name.localeCompare(second.name),
    )
    .map(({ sortOrder, ...product }) => ({
      ...product,
      active: true,
      packSizes: packSizes
        .filter(({ productId }) => productId === product.id)
        .map(({ productId, taxRate, ...packSize }) => ({
          ...packSize,
          taxRate: formatRate(taxRate),
        })),
    }));
}

function buildFormulas(catalogue) {
  const formulasByKey = new Map();
  const formulaLines = catalogue.formula_lines
    .map(convertToCamelCase)
    .sort((first, second) => second.mlPerLitre - first.mlPerLitre);
  for (const { shadeId, productId, colorantId, mlPerLitre } of formulaLines) {
    const key = `${shadeId}:${productId}`;
    const colorant = catalogue.colorants.find(({ id }) => id === colorantId);
    if (!formulasByKey.has(key)) formulasByKey.set(key, { shadeId, productId, lines: [] });
    formulasByKey.get(key).lines.push({
      colorantCode: colorant.code,
      colorantName: colorant.name,
      colorantHex: colorant.hex,
      mlPerLitre: formatRate(mlPerLitre),
      pricePerMl: colorant.price_per_ml,
    });
  }
  return [...formulasByKey.values()];
}

function buildOrders(catalogue, data) {
  return SAMPLE_ORDERS.map(({ daysAgo, status, lines }) => {
    const createdAt = getPastTime(new Date(), daysAgo, '10:05').toISOString();
    return createOrder({
      number: `ORD-${createdAt.slice(0, 10).replaceAll('-', '')}-0001`,
      status,
      createdAt,
      lines: lines.map(([quantity, rangeName, litres, shadeCode]) => ({
        ...findPricedItem(data, findItem(catalogue, { rangeName, litres, shadeCode })),
        quantity,
      })),
    });
  });
}

/** The default data with the seed's catalogue, orders, gifts, announcements and test logins. */
function createSampleData() {
  const catalogue = createCatalogue(new Date());
  const data = createMockData();
  const { email } = TEST_LOGINS[2];
  const sampleData = {
    ...data,
    accounts: [
      ...data.accounts,
      createAccount({ id: createId('account', email), email, active: false }),
    ],
    fanDecks: catalogue.fan_decks.map(convertToCamelCase),
    shades: catalogue.shades.map((row) =>
      convertToCamelCase({ ...row, hex: row.hex.toUpperCase() }),
    ),
    products: buildProducts(catalogue),
    formulas: buildFormulas(catalogue),
    gifts: catalogue.gifts.map(convertToCamelCase),
    announcements: catalogue.announcements
      .map(convertToCamelCase)
      .map(({ pushedAt, ...row }, index) => ({
        ...row,
        isRead: index >= UNREAD_ANNOUNCEMENT_COUNT,
      })),
  };
  return { ...sampleData, orders: buildOrders(catalogue, sampleData) };
}

module.exports = { createSampleData };
