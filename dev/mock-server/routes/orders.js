const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const { addOrderLines, repriceLines } = require('../../../server/utils/cart-rules');
const { ApiError } = require('../../../server/utils/errors');
const { hashRequest } = require('../../../server/utils/idempotency');
const { findPricedItems, readCart, readCartLinesAtVersion, writeCartLines } = require('../carts');
const {
  findReplayedRow,
  getPage,
  getRowById,
  listAccountRows,
  matchesFilter,
  matchesSearch,
  omitPrivateFields,
} = require('../collections');
const { convertToOrderLine, createOrder } = require('../factories');

function getOrder(req) {
  return getRowById(listAccountRows(req, 'orders'), req.params.id, 'order');
}

function matchesOrderQuery(order, { status, idempotencyKey, search }) {
  const lineTexts = order.lines.flatMap((line) => [
    line.productName,
    line.shadeName,
    line.shadeCode,
  ]);
  return (
    matchesFilter(order.status, status) &&
    matchesFilter(order.idempotencyKey, idempotencyKey) &&
    matchesSearch([order.number, ...lineTexts], search)
  );
}

function summarizeOrder({ id, number, status, total, createdAt, lines }) {
  const shadeHexes = [...new Set(lines.map(({ shadeHex }) => shadeHex))]
    .filter(Boolean)
    .slice(0, 3);
  return { id, number, status, total, createdAt, lineCount: lines.length, shadeHexes };
}

function getNextOrderNumber(orders, createdAt) {
  const prefix = `ORD-${createdAt.slice(0, 10).replaceAll('-', '')}-`;
  const orderCount = orders.filter(({ number }) => number.startsWith(prefix)).length;
  return prefix + String(orderCount + 1).padStart(4, '0');
}

function readCheckoutLines({ data, account, body }) {
  const cartLines = readCartLinesAtVersion(data, account.id, body.cartVersion);
  const pricedItems = findPricedItems(data, cartLines);
  const { lines, hasPriceChange } = repriceLines({ cartLines, pricedItems });
  if (hasPriceChange) {
    throw new ApiError('prices_changed', { data: writeCartLines(data, account.id, lines) });
  }
  return lines;
}

const ordersRouter = Router();

ordersRouter.get('/orders', (req, res) => {
  const orders = listAccountRows(req, 'orders').filter((row) => matchesOrderQuery(row, req.query));
  sendData(res, getPage(orders.map(summarizeOrder), req.query));
});

ordersRouter.post('/orders', (req, res) => {
  const { data, account, body } = req;
  const note = body.note?.trim() || null;
  const requestHash = hashRequest(body.cartVersion, body.addressId, note);
  const replayedOrder = findReplayedRow(req, 'orders', requestHash);
  if (replayedOrder) return sendData(res, replayedOrder);

  const orderLines = readCheckoutLines(req).map(convertToOrderLine);
  const addresses = listAccountRows(req, 'addresses');
  const { label, lines, city, postcode } = getRowById(addresses, body.addressId, 'address');
  const createdAt = new Date().toISOString();
  const order = createOrder({
    accountId: account.id,
    number: getNextOrderNumber(data.orders, createdAt),
    note,
    createdAt,
    addressSnapshot: { label, lines, city, postcode },
    lines: orderLines,
    idempotencyKey: req.get('idempotency-key'),
    requestHash,
  });
  data.orders.push(order);
  writeCartLines(data, account.id, []);
  sendData(res, omitPrivateFields(order), 201);
});

ordersRouter.get('/orders/:id', (req, res) => sendData(res, omitPrivateFields(getOrder(req))));

ordersRouter.post('/orders/:id/cancel', (req, res) => {
  const order = getOrder(req);
  if (order.status === 'Submitted') {
    order.status = 'Cancelled';
    order.events.push({ status: 'Cancelled', at: new Date().toISOString(), note: null });
  }
  if (order.status !== 'Cancelled') throw new ApiError('not_cancellable');
  sendData(res, omitPrivateFields(order));
});

ordersRouter.post('/orders/:id/reorder', (req, res) => {
  const { data, account } = req;
  const orderLines = getOrder(req).lines;
  const { lines, skippedLines } = addOrderLines({
    orderLines,
    cartLines: readCart(data, account.id).items,
    pricedItems: findPricedItems(data, orderLines),
  });
  sendData(res, { cart: writeCartLines(data, account.id, lines), skippedLines });
});

module.exports = { ordersRouter };
