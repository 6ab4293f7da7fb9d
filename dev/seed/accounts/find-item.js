const { getShadeId } = require('../catalogue/shades');

/** Returns the ids of a range's pack: in the base that has the shade, or else in the first base. */
function findItem(catalogue, { rangeName, litres, shadeCode }) {
  const shadeId = shadeCode ? getShadeId(shadeCode) : null;
  const formulaLines = catalogue.formula_lines.filter((line) => line.shade_id === shadeId);
  const product = catalogue.products.find(
    ({ id, name }) =>
      name === rangeName && (!shadeId || formulaLines.some((line) => line.product_id === id)),
  );
  const packSize = catalogue.pack_sizes.find(
    (pack) => pack.product_id === product?.id && pack.volume_ml === litres * 1000,
  );
  if (!packSize) {
    throw new Error(`${rangeName} has no pack of ${litres} L for shadeCode ${shadeCode}`);
  }
  return { productId: product.id, packSizeId: packSize.id, shadeId };
}

module.exports = { findItem };
