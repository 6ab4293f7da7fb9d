const { buildCart } = require('../../server/utils/cart-rules');
const { ApiError } = require('../../server/utils/errors');
const { priceFormula } = require('../../server/utils/pricing');

/** Returns a pack size with an optional shade at its live price; undefined if either is unknown. */
function findPricedItem(data, { packSizeId, shadeId = null }) {
  const isPackSize = ({ id }) => id === packSizeId;
  const product = data.products.find(({ packSizes }) => packSizes.some(isPackSize));
  const shade = data.shades.find(({ id }) => id === shadeId);
  if (!product || (shadeId && !shade)) return undefined;

  const { volumeMl, basePrice, taxRate } = product.packSizes.find(isPackSize);
  const { lines = [] } =
    data.formulas.find((row) => row.shadeId === shadeId && row.productId === product.id) ?? {};
  const formula = priceFormula({ volumeMl, basePrice, lines });
  return {
    packSizeId,
    shadeId,
    productId: product.id,
    productName: product.name,
    baseName: product.baseName,
    imageUrl: product.imageUrl,
    volumeMl,
    shadeCode: shade?.code ?? null,
    shadeName: shade?.name ?? null,
    shadeHex: shade?.hex ?? null,
    isAvailable: product.active && (!shade || (product.tintable && lines.length > 0)),
    taxRate,
    unitPrice: formula.unitPrice,
    formula,
  };
}

function findPricedItems(data, items) {
  return items.map((item) => findPricedItem(data, item)).filter(Boolean);
}

function getStoredCart(data, accountId) {
  return data.carts.find((cart) => cart.accountId === accountId);
}

/** Names and availability are live. Prices are those that each line was added at. */
function readCart(data, accountId) {
  const { version, items } = getStoredCart(data, accountId);
  const lines = items.flatMap(({ quantity, unitPrice, taxRate, ...selection }) => {
    const item = findPricedItem(data, selection);
    return item ? [{ ...item, quantity, unitPrice, taxRate }] : [];
  });
  return buildCart(version, lines);
}

function readCartLinesAtVersion(data, accountId, expectedVersion) {
  const cart = readCart(data, accountId);
  if (cart.version !== expectedVersion) throw new ApiError('cart_changed', { data: cart });
  return cart.items;
}

function writeCartLines(data, accountId, lines) {
  const storedCart = getStoredCart(data, accountId);
  const cart = buildCart(storedCart.version + 1, lines);
  Object.assign(storedCart, { version: cart.version, items: cart.items });
  return cart;
}

module.exports = {
  findPricedItem,
  findPricedItems,
  readCart,
  readCartLinesAtVersion,
  writeCartLines,
};
