// Each factory returns a row for a test to push onto a collection of the mock server's data.
// By default a row belongs to the first account and refers to Sea Mist in Interior Emulsion.
const { randomUUID } = require('node:crypto');

const { calculateLineTotal, calculateTotals } = require('../../server/utils/pricing');
const { buildRecipe } = require('../../server/utils/recipes');
const { getImageUrl } = require('../seed/image-paths');
const { createId } = require('../seed/rows');
const { TEST_LOGINS, TEST_PASSWORD } = require('../seed/test-logins');
const { findPricedItem } = require('./carts');
const { createDefaultCatalogue } = require('./default-catalogue');

const FIRST_ACCOUNT_ID = createId('account', 'DL-1042');
const FIRST_GIFT_ID = createId('gift', 'Steel flask');
const DEFAULT_TIMESTAMP = '2026-03-12T05:00:00.000Z';
const DEFAULT_ADDRESS = {
  label: 'Main shop',
  lines: '14 Market Road',
  city: 'Pune',
  postcode: '411002',
};
const CATALOGUE = createDefaultCatalogue();

function createDefaultItem() {
  const packSizeId = CATALOGUE.products[0].packSizes[0].id;
  return findPricedItem(CATALOGUE, { packSizeId, shadeId: CATALOGUE.shades[0].id });
}

function createAccountRow(fields) {
  return { id: randomUUID(), accountId: FIRST_ACCOUNT_ID, ...fields };
}

function createAccount(overrides) {
  return {
    id: FIRST_ACCOUNT_ID,
    email: TEST_LOGINS[0].email,
    password: TEST_PASSWORD,
    active: true,
    deletionRequestedAt: null,
    firmName: 'Lakeview Paints',
    contactName: 'Anil Deshpande',
    phone: '020 5550 1042',
    role: 'dealer',
    customerCode: 'DL-1042',
    pointsBalance: 500,
    notifyOrders: true,
    notifyAnnouncements: true,
    company: {
      name: 'Tintwell',
      supportEmail: 'trade@tintwell.example',
      supportPhone: '+91 20 5550 0100',
      currency: 'INR',
      locale: 'en-IN',
      timeZone: 'Asia/Kolkata',
      pointsEarnRate: '0.01',
    },
    ...overrides,
  };
}

function createAddress(overrides) {
  return createAccountRow({ ...DEFAULT_ADDRESS, isDefault: false, ...overrides });
}

function createShade(overrides) {
  return {
    id: randomUUID(),
    fanDeckId: CATALOGUE.fanDecks[0].id,
    code: 'CO-900',
    name: 'Driftwood',
    hex: '#B8AC9A',
    ...overrides,
  };
}

/** A pack size needs only the fields that differ from 1 L at 300.00 with 18% tax. */
function createProduct({ packSizes = [{}], ...overrides } = {}) {
  return {
    id: randomUUID(),
    name: 'Ceiling White',
    category: 'Interior',
    imageUrl: null,
    tintable: false,
    baseName: null,
    coverageSqMPerLitre: null,
    active: true,
    packSizes: packSizes.map((packSize) => ({
      id: randomUUID(),
      volumeMl: 1000,
      basePrice: '300.00',
      taxRate: '0.1800',
      ...packSize,
    })),
    ...overrides,
  };
}

function convertToOrderLine({ productId, isAvailable, formula, ...line }) {
  return {
    id: randomUUID(),
    formulaSnapshot: line.shadeId ? formula.lines : null,
    ...line,
    lineTotal: calculateLineTotal(line),
  };
}

/** A line needs only the fields that differ from one pack of Sea Mist. Totals and events follow. */
function createOrder({
  lines = [{}],
  status = 'Submitted',
  createdAt = DEFAULT_TIMESTAMP,
  ...overrides
} = {}) {
  const orderLines = lines.map((line) =>
    convertToOrderLine({ ...createDefaultItem(), quantity: 1, ...line }),
  );
  const eventStatuses = [...new Set(['Submitted', status])];
  return createAccountRow({
    number: 'ORD-20260312-0001',
    status,
    note: null,
    ...calculateTotals(orderLines),
    createdAt,
    addressSnapshot: { ...DEFAULT_ADDRESS },
    lines: orderLines,
    events: eventStatuses.map((eventStatus) => ({
      status: eventStatus,
      at: createdAt,
      note: null,
    })),
    idempotencyKey: null,
    ...overrides,
  });
}

function createSavedFormula({ recipe, ...overrides } = {}) {
  const item = createDefaultItem();
  return createAccountRow({
    shadeId: item.shadeId,
    productId: item.productId,
    packSizeId: item.packSizeId,
    label: null,
    recipe: { ...buildRecipe(item), ...recipe },
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  });
}

function createSavedScheme(overrides) {
  return createAccountRow({
    name: 'Client A',
    roomTemplate: 'living-room',
    zoneShades: { walls: CATALOGUE.shades[0].id },
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  });
}

function createAnnouncement(overrides) {
  return {
    id: randomUUID(),
    type: 'announcement',
    title: 'New depot hours',
    body: 'The Pune depot now opens at 8 am.\n\nOrders placed by noon leave the same day.',
    imageUrl: null,
    publishedAt: DEFAULT_TIMESTAMP,
    isRead: false,
    ...overrides,
  };
}

function createGift(overrides) {
  return {
    id: randomUUID(),
    name: 'Steel flask',
    imageUrl: getImageUrl('Steel flask'),
    pointsCost: 200,
    stock: 5,
    maxPerRedemption: 3,
    ...overrides,
  };
}

function createRedemption(overrides) {
  return createAccountRow({
    giftId: FIRST_GIFT_ID,
    giftName: 'Steel flask',
    giftImageUrl: getImageUrl('Steel flask'),
    quantity: 1,
    pointsSpent: 200,
    status: 'Requested',
    statusNote: null,
    createdAt: DEFAULT_TIMESTAMP,
    idempotencyKey: null,
    ...overrides,
  });
}

function createPointTransaction(overrides) {
  return createAccountRow({
    kind: 'adjusted',
    amount: 500,
    balanceAfter: 500,
    reason: 'Welcome bonus',
    orderId: null,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  });
}

module.exports = {
  FIRST_GIFT_ID,
  convertToOrderLine,
  createAccount,
  createAddress,
  createShade,
  createProduct,
  createOrder,
  createSavedFormula,
  createSavedScheme,
  createAnnouncement,
  createGift,
  createRedemption,
  createPointTransaction,
};
