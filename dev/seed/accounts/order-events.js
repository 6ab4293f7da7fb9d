const { findPricedItems } = require('../../../server/services/formulas');
const { getLineKey, indexLines } = require('../../../server/utils/cart-rules');
const { calculateTotals } = require('../../../server/utils/pricing');
const { addMinutes, getLocalTime, getPastTime } = require('../calendar');
const { createId, insertRows } = require('../rows');
const { DEALER_ACCOUNT, DEALER_ADDRESSES, DEFAULT_ADDRESS_LABEL } = require('./accounts');
const { findItem } = require('./find-item');
const { SAMPLE_ORDERS } = require('./sample-orders');

const SUBMISSION_TIMES = ['09:38', '16:12', '10:05', '11:47', '14:26', '12:53', '15:09'];
const TRANSITIONS_BY_STATUS = {
  Submitted: [],
  Confirmed: ['Confirmed'],
  Dispatched: ['Confirmed', 'Dispatched'],
  Delivered: ['Confirmed', 'Dispatched', 'Delivered'],
  Cancelled: ['Cancelled'],
};

async function priceLines(client, catalogue, lines) {
  const items = lines.map(([quantity, rangeName, litres, shadeCode]) => ({
    quantity,
    ...findItem(catalogue, { rangeName, litres, shadeCode }),
  }));
  const pricedItems = indexLines(await findPricedItems(client, items));
  return items.map((item) => ({ ...item, ...pricedItems.get(getLineKey(item)) }));
}

function createOrderLineRow(orderId, line, position) {
  return {
    order_id: orderId,
    position,
    pack_size_id: line.packSizeId,
    product_name: line.productName,
    base_name: line.baseName,
    image_url: line.imageUrl,
    volume_ml: line.volumeMl,
    shade_id: line.shadeId,
    shade_code: line.shadeCode,
    shade_name: line.shadeName,
    shade_hex: line.shadeHex,
    quantity: line.quantity,
    unit_price: line.unitPrice,
    tax_rate: line.taxRate,
    formula_snapshot: line.shadeId ? line.formula.lines : null,
  };
}

/** Starts the day's order counter at `count`, as if other dealers had ordered earlier. */
async function setOrderCounter(client, date, count) {
  await client.query(
    `INSERT INTO order_number_offsets
     SELECT $1::timestamptz AT TIME ZONE time_zone, nextval('order_number_sequence') - $2
     FROM company_settings
     ON CONFLICT DO NOTHING`,
    [date, count],
  );
}

async function insertOrder(client, catalogue, order) {
  const { id, submittedAt, note = null, addressLabel = DEFAULT_ADDRESS_LABEL } = order;
  const lines = await priceLines(client, catalogue, order.lines);
  const orderRow = {
    id,
    account_id: DEALER_ACCOUNT.id,
    address_snapshot: DEALER_ADDRESSES.find(({ label }) => label === addressLabel),
    note,
    created_at: submittedAt,
    ...calculateTotals(lines),
  };
  const lineRows = lines.map((line, position) => createOrderLineRow(id, line, position));
  await setOrderCounter(client, submittedAt, order.jitter);
  await insertRows(client, 'orders', [orderRow]);
  await insertRows(client, 'order_lines', lineRows);
}

function createTransitionEvents({ id, status: finalStatus, statusNotes, submittedAt, jitter }) {
  const timesByStatus = {
    Confirmed: addMinutes(submittedAt, 25 + jitter),
    Cancelled: addMinutes(submittedAt, 10 + jitter),
    Dispatched: addMinutes(getLocalTime(submittedAt, 1, '08:15'), jitter),
    Delivered: addMinutes(getLocalTime(submittedAt, 2, '10:40'), 3 * jitter),
  };
  return TRANSITIONS_BY_STATUS[finalStatus].map((status) => ({
    at: timesByStatus[status],
    apply: (client) =>
      client.query('UPDATE orders SET status = $2, status_note = $3 WHERE id = $1', [
        id,
        status,
        statusNotes?.[status],
      ]),
  }));
}

/** Returns the events that place each sample order and move it to its status. */
function createOrderEvents(catalogue, now) {
  return SAMPLE_ORDERS.flatMap((sampleOrder, index) => {
    const time = SUBMISSION_TIMES[index % SUBMISSION_TIMES.length];
    const order = {
      ...sampleOrder,
      id: createId('order', index),
      submittedAt: getPastTime(now, sampleOrder.daysAgo, time),
      // A repeatable value below 120 that varies the order's number and its event times.
      jitter: (41 + index * 73) % 120,
    };
    return [
      { at: order.submittedAt, apply: (client) => insertOrder(client, catalogue, order) },
      ...createTransitionEvents(order),
    ];
  });
}

module.exports = { createOrderEvents };
