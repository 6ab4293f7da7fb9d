const { ApiError } = require('./errors');
const { calculateLineTotal, calculateTotals } = require('./pricing');

const MAX_LINE_QUANTITY = 999;
const MAX_LINE_COUNT = 100;

function getLineKey({ packSizeId, shadeId }) {
  return `${packSizeId}:${shadeId ?? ''}`;
}

function indexLines(lines) {
  return new Map(lines.map((line) => [getLineKey(line), line]));
}

/** Merges requested items with equal pack size and shade, and enforces the cart's limits. */
function mergeRequestedItems(items) {
  const itemsByKey = new Map();
  for (const { packSizeId, shadeId = null, quantity } of items) {
    const key = getLineKey({ packSizeId, shadeId });
    const mergedQuantity = (itemsByKey.get(key)?.quantity ?? 0) + quantity;
    if (quantity < 1 || mergedQuantity > MAX_LINE_QUANTITY) throw new ApiError('quantity_limit');
    itemsByKey.set(key, { packSizeId, shadeId, quantity: mergedQuantity });
  }
  if (itemsByKey.size > MAX_LINE_COUNT) throw new ApiError('line_limit');
  return [...itemsByKey.values()];
}

function findNewItems(requestedItems, cartLines) {
  const linesByKey = indexLines(cartLines);
  return requestedItems.filter((item) => !linesByKey.has(getLineKey(item)));
}

/**
 * Returns the cart's next lines. An existing line keeps its price and a new one takes the price in
 * `pricedItems`. An unavailable line may stay or shrink, but not grow.
 */
function replaceLines({ requestedItems, cartLines, pricedItems }) {
  const linesByKey = indexLines([...pricedItems, ...cartLines]);
  return requestedItems.map((item) => {
    const line = linesByKey.get(getLineKey(item));
    const isGrowing = item.quantity > (line?.quantity ?? 0);
    if (isGrowing && !line?.isAvailable) throw new ApiError('item_unavailable');
    return { ...line, quantity: item.quantity };
  });
}

/** Adds an order's lines to the cart's. Each skipped line has the error code as its `reason`. */
function addOrderLines({ orderLines, cartLines, pricedItems }) {
  const linesByKey = indexLines(cartLines);
  const pricedItemsByKey = indexLines(pricedItems);
  const skippedLines = [];
  for (const orderLine of orderLines) {
    const key = getLineKey(orderLine);
    const pricedItem = pricedItemsByKey.get(key);
    const cartLine = linesByKey.get(key);
    const quantity = (cartLine?.quantity ?? 0) + orderLine.quantity;
    if (!pricedItem?.isAvailable) {
      skippedLines.push({ line: orderLine, reason: 'item_unavailable' });
    } else if (quantity > MAX_LINE_QUANTITY) {
      skippedLines.push({ line: orderLine, reason: 'quantity_limit' });
    } else if (!cartLine && linesByKey.size >= MAX_LINE_COUNT) {
      skippedLines.push({ line: orderLine, reason: 'line_limit' });
    } else {
      linesByKey.set(key, { ...(cartLine ?? pricedItem), quantity });
    }
  }
  return { lines: [...linesByKey.values()], skippedLines };
}

/** Returns the lines at live prices, and whether any price or tax rate differs from the cart's. */
function repriceLines({ cartLines, pricedItems }) {
  if (cartLines.length === 0) throw new ApiError('cart_empty');
  const pricedItemsByKey = indexLines(pricedItems);
  const lines = cartLines.map((cartLine) => {
    const pricedItem = pricedItemsByKey.get(getLineKey(cartLine));
    if (!pricedItem?.isAvailable) {
      const message = `${cartLine.productName} is no longer available. Remove it to place the order.`;
      throw new ApiError('item_unavailable', { message });
    }
    return { ...pricedItem, quantity: cartLine.quantity };
  });
  const hasPriceChange = lines.some(
    (line, index) =>
      line.unitPrice !== cartLines[index].unitPrice || line.taxRate !== cartLines[index].taxRate,
  );
  return { lines, hasPriceChange };
}

function buildCart(version, lines) {
  const items = lines.map(({ formula, ...line }) => ({
    ...line,
    lineTotal: calculateLineTotal(line),
  }));
  return { version, items, ...calculateTotals(lines) };
}

module.exports = {
  getLineKey,
  indexLines,
  mergeRequestedItems,
  findNewItems,
  replaceLines,
  addOrderLines,
  repriceLines,
  buildCart,
};
