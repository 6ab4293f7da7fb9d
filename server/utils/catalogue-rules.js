const { ApiError } = require('./errors');
const { priceFormula } = require('./pricing');

const PREVIEW_HEX_COUNT = 27;
// Numeric collation lists CO-9 before CO-10.
const CODE_COLLATOR = new Intl.Collator('en', { numeric: true });

function sortShades(shades) {
  return shades.toSorted((first, second) => CODE_COLLATOR.compare(first.code, second.code));
}

function samplePreviewHexes(hexes) {
  const length = Math.min(hexes.length, PREVIEW_HEX_COUNT);
  return Array.from({ length }, (_, index) => hexes[Math.floor((index * hexes.length) / length)]);
}

/** Returns the formula for one pack, and in `packPrices` the tinted price of every pack size. */
function buildFormula({ shadeId, productId, packSizeId }, { baseName, packSizes, lines }) {
  const packSize = packSizes?.find(({ id }) => id === packSizeId);
  if (!packSize || !lines) throw new ApiError('formula_not_available');

  const { volumeMl, basePrice, taxRate } = packSize;
  const formulas = packSizes.map((pack) => priceFormula({ lines, ...pack }));
  return {
    shadeId,
    productId,
    packSizeId,
    baseName,
    volumeMl,
    basePrice,
    taxRate,
    ...formulas[packSizes.indexOf(packSize)],
    packPrices: packSizes.map((pack, index) => ({
      packSizeId: pack.id,
      volumeMl: pack.volumeMl,
      unitPrice: formulas[index].unitPrice,
    })),
  };
}

module.exports = { sortShades, samplePreviewHexes, buildFormula };
