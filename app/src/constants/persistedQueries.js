/**
 * The queries that are stored on the phone, by the first element of their key, with how many of
 * each are kept. A formula is absent on purpose: its price must always be live.
 */
export const PERSISTED_QUERY_COUNTS = {
  account: 1,
  addresses: 1,
  announcement: 20,
  announcements: 1,
  cart: 1,
  deckShades: Infinity,
  fanDecks: 1,
  gifts: 1,
  order: 20,
  orders: 1,
  pointTransactions: 1,
  products: 1,
  redemptions: 1,
  savedFormulas: 1,
  savedSchemes: 1,
};
