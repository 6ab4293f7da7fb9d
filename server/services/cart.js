const { runTransaction } = require('../config/database');
const {
  addOrderLines,
  buildCart,
  findNewItems,
  mergeRequestedItems,
  replaceLines,
} = require('../utils/cart-rules');
const { ApiError } = require('../utils/errors');
const { lockAccount } = require('./account-lock');
const { ITEM_COLUMNS, ITEM_JOINS, findPricedItems } = require('./formulas');
const { getOrder } = require('./orders');

// One statement, so the version and the lines come from one snapshot. An empty cart gives one row
// that holds only the version.
const READ_CART_SQL = `
  SELECT cart_version AS version, ${ITEM_COLUMNS}, quantity, unit_price AS "unitPrice",
    coalesce(item.tax_rate, pack_sizes.tax_rate) AS "taxRate"
  FROM accounts LEFT JOIN (cart_items item ${ITEM_JOINS}) ON item.account_id = accounts.id
  WHERE accounts.id = $1
  ORDER BY position, item.id`;

const WRITE_CART_SQL = `
  WITH line AS (
    SELECT * FROM unnest($2::uuid[], $3::uuid[], $4::integer[], $5::numeric[], $6::numeric[])
    WITH ORDINALITY AS line (pack_size_id, shade_id, quantity, unit_price, tax_rate, position)
  ), deleted AS (
    DELETE FROM cart_items
    WHERE account_id = $1 AND NOT EXISTS (
      SELECT FROM line
      WHERE line.pack_size_id = cart_items.pack_size_id
        AND line.shade_id IS NOT DISTINCT FROM cart_items.shade_id
    )
  ), upserted AS (
    INSERT INTO cart_items
      (account_id, pack_size_id, shade_id, quantity, unit_price, tax_rate, position)
    SELECT $1, line.* FROM line
    ON CONFLICT ON CONSTRAINT cart_line_must_be_unique DO UPDATE
    SET quantity = excluded.quantity, unit_price = excluded.unit_price,
      tax_rate = excluded.tax_rate, position = excluded.position
  )
  UPDATE accounts SET cart_version = cart_version + 1 WHERE id = $1
  RETURNING cart_version AS version`;

const STORED_LINE_FIELDS = ['packSizeId', 'shadeId', 'quantity', 'unitPrice', 'taxRate'];

async function readCartLines(database, accountId) {
  const { rows } = await database.query({
    name: 'read-cart',
    text: READ_CART_SQL,
    values: [accountId],
  });
  const cartLines = rows.filter((row) => row.packSizeId).map(({ version, ...line }) => line);
  return { version: rows[0].version, cartLines };
}

/** Returns the lines of the cart at `expectedVersion`. The caller holds the account lock. */
async function readCartLinesAtVersion(client, accountId, expectedVersion) {
  const { version, cartLines } = await readCartLines(client, accountId);
  if (version !== expectedVersion) {
    throw new ApiError('cart_changed', { data: buildCart(version, cartLines) });
  }
  return cartLines;
}

/** Replaces the lines and returns the cart at its new version. The caller holds the account lock. */
async function writeCartLines(client, accountId, lines) {
  const columns = STORED_LINE_FIELDS.map((field) => lines.map((line) => line[field]));
  const { rows } = await client.query({
    name: 'write-cart',
    text: WRITE_CART_SQL,
    values: [accountId, ...columns],
  });
  return buildCart(rows[0].version, lines);
}

async function getCart(pool, accountId) {
  const { version, cartLines } = await readCartLines(pool, accountId);
  return buildCart(version, cartLines);
}

async function replaceCart(pool, accountId, { version, items }) {
  const requestedItems = mergeRequestedItems(items);
  return runTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    const cartLines = await readCartLinesAtVersion(client, accountId, version);
    const pricedItems = await findPricedItems(client, findNewItems(requestedItems, cartLines));
    const lines = replaceLines({ requestedItems, cartLines, pricedItems });
    return writeCartLines(client, accountId, lines);
  });
}

async function addOrderToCart(pool, accountId, orderId) {
  const { lines: orderLines } = await getOrder(pool, accountId, orderId);
  return runTransaction(pool, async (client) => {
    await lockAccount(client, accountId);
    const { cartLines } = await readCartLines(client, accountId);
    const pricedItems = await findPricedItems(client, orderLines);
    const { lines, skippedLines } = addOrderLines({ orderLines, cartLines, pricedItems });
    return { cart: await writeCartLines(client, accountId, lines), skippedLines };
  });
}

module.exports = { readCartLinesAtVersion, writeCartLines, getCart, replaceCart, addOrderToCart };
