const { createId } = require('../seed/rows');
const { TEST_LOGINS } = require('../seed/test-logins');
const { findPricedItem, readCart, writeCartLines } = require('./carts');
const { createDefaultCatalogue } = require('./default-catalogue');
const { FIRST_GIFT_ID, convertToOrderLine, ...factories } = require('./factories');

/** Returns the default data. Rows have the API's shape, plus `accountId` where they have an owner. */
function createMockData() {
  const accounts = [
    factories.createAccount(),
    factories.createAccount({
      id: createId('account', 'RT-2318'),
      email: TEST_LOGINS[1].email,
      firmName: 'Sunrise Hardware',
      contactName: 'Meera Nair',
      phone: '020 5550 2318',
      role: 'retailer',
      customerCode: 'RT-2318',
    }),
  ];
  return {
    ...createDefaultCatalogue(),
    accounts,
    addresses: [factories.createAddress({ isDefault: true })],
    carts: accounts.map(({ id }) => ({ accountId: id, version: 0, items: [] })),
    orders: [],
    savedFormulas: [],
    savedSchemes: [],
    announcements: [
      factories.createAnnouncement({
        type: 'promotion',
        title: 'Monsoon offer on exterior paints',
        body: 'Lower trade prices on 20 L packs.\n\nThe offer runs until the end of the month.',
        publishedAt: '2026-03-10T05:00:00.000Z',
      }),
      factories.createAnnouncement({
        title: 'Depot closed for Holi',
        body: 'The Pune depot is closed on 4 March.',
        publishedAt: '2026-03-02T05:00:00.000Z',
        isRead: true,
      }),
    ],
    gifts: [factories.createGift({ id: FIRST_GIFT_ID })],
    redemptions: [],
    pointTransactions: [],
    sessions: [],
    pushTokens: [],
  };
}

/** Appends a line to the first account's cart at today's price, and raises the cart's version. */
function addCartLine(data, { packSizeId, shadeId, quantity = 1 }) {
  const accountId = data.accounts[0].id;
  const line = { ...findPricedItem(data, { packSizeId, shadeId }), quantity };
  writeCartLines(data, accountId, [...readCart(data, accountId).items, line]);
}

module.exports = { ...factories, createMockData, addCartLine };
