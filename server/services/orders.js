const { ApiError, createNotFoundError } = require('../utils/errors');
const { buildPage, buildPageSql, getPageValues } = require('../utils/pagination');
const { calculateLineTotal } = require('../utils/pricing');

const PAGE_SQL = buildPageSql('created_at');
const PREVIEW_HEX_COUNT = 3;

// Each takes the placeholder of its filter's value.
const FILTER_CONDITIONS = {
  status: (placeholder) => `status = ${placeholder}`,
  idempotencyKey: (placeholder) => `idempotency_key = ${placeholder}`,
  // Matches part of the number, or a line that has every word in any order.
  search: (placeholder) => `(
    strpos(normalize_search_text(number), (SELECT normalize_search_text(ltrim(${placeholder}, '#')))) > 0
    OR EXISTS (
      SELECT FROM order_lines
      WHERE order_id = orders.id AND 0 < ALL (
        SELECT strpos(search_text, term) FROM unnest(ARRAY(
          SELECT normalize_search_text(regexp_split_to_table(${placeholder}, '[[:space:],]+'))
        )) AS term
      )
      -- OFFSET stops the planner from reading the lines of every account's orders at once.
      OFFSET 0
    )
  )`,
};

// The page is one JSON value with formatted dates, which Node parses faster than rows with Dates.
function buildListOrdersSql(filterNames) {
  const conditions = filterNames.map((name, index) => FILTER_CONDITIONS[name](`$${index + 5}`));
  return `
    SELECT coalesce(json_agg(
      json_build_object(
        'id', id, 'number', number, 'status', status, 'total', total::text,
        'createdAt', to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'lineCount', line_count, 'shadeHexes', shade_hexes, 'cursor', cursor
      )
      ORDER BY created_at DESC, id DESC
    ), '[]') AS summaries
    FROM (
      SELECT id, number, status, total, created_at, ${PAGE_SQL.cursor}
      FROM orders
      WHERE ${[PAGE_SQL.condition, 'account_id = $4', ...conditions].join(' AND ')}
      ${PAGE_SQL.orderAndLimit}
    ) page, LATERAL (
      SELECT count(*) AS line_count,
        json_agg(shade_hex ORDER BY position) FILTER (WHERE shade_hex IS NOT NULL) AS shade_hexes
      FROM order_lines WHERE order_id = page.id
    ) lines`;
}

const GET_ORDER_SQL = `
  SELECT id, number, status, note, subtotal, tax, total, created_at AS "createdAt",
    address_snapshot AS "addressSnapshot",
    (
      SELECT coalesce(json_agg(
        json_build_object(
          'id', id, 'packSizeId', pack_size_id, 'shadeId', shade_id, 'productName', product_name,
          'baseName', base_name, 'imageUrl', image_url, 'volumeMl', volume_ml,
          'shadeCode', shade_code, 'shadeName', shade_name, 'shadeHex', shade_hex,
          'quantity', quantity, 'unitPrice', unit_price::text, 'taxRate', tax_rate::text,
          'formulaSnapshot', formula_snapshot
        )
        ORDER BY position
      ), '[]')
      FROM order_lines WHERE order_id = orders.id
    ) AS lines,
    (
      SELECT coalesce(json_agg(
        json_build_object('status', status, 'at', at, 'note', note) ORDER BY at
      ), '[]')
      FROM order_events WHERE order_id = orders.id
    ) AS events
  FROM orders WHERE account_id = $1 AND id = $2`;

async function listOrders(pool, accountId, query) {
  const filterNames = Object.keys(FILTER_CONDITIONS).filter((name) => query[name]);
  const { rows } = await pool.query({
    // A statement per combination of filters, so that each prepared plan uses the right index.
    name: ['list-orders', ...filterNames].join('-'),
    text: buildListOrdersSql(filterNames),
    values: [...getPageValues(query), accountId, ...filterNames.map((name) => query[name])],
  });
  const summaries = rows[0].summaries.map((row) => ({
    ...row,
    shadeHexes: [...new Set(row.shadeHexes)].slice(0, PREVIEW_HEX_COUNT),
  }));
  return buildPage(summaries, query);
}

async function getOrder(database, accountId, orderId) {
  const { rows } = await database.query({
    name: 'get-order',
    text: GET_ORDER_SQL,
    values: [accountId, orderId],
  });
  if (rows.length === 0) throw createNotFoundError('order');
  const [order] = rows;
  return {
    ...order,
    lines: order.lines.map((line) => ({ lineTotal: calculateLineTotal(line), ...line })),
    events: order.events.map((event) => ({ ...event, at: new Date(event.at) })),
  };
}

/** Cancelling a cancelled order succeeds, so a retry after a lost response is safe. */
async function cancelOrder(pool, accountId, orderId) {
  await pool.query(
    `UPDATE orders SET status = 'Cancelled'
     WHERE account_id = $1 AND id = $2 AND status = 'Submitted'`,
    [accountId, orderId],
  );
  const order = await getOrder(pool, accountId, orderId);
  if (order.status !== 'Cancelled') throw new ApiError('not_cancellable');
  return order;
}

module.exports = { listOrders, getOrder, cancelOrder };
