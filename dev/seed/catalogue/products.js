const { getImageUrl } = require('../image-paths');
const { createId } = require('../rows');
const { PRODUCT_RANGES } = require('./product-ranges');

const TAX_RATE = '0.18';

function getProductId(name, baseName) {
  return createId('product', name, baseName);
}

function createProductRows() {
  return PRODUCT_RANGES.flatMap((range, rangeIndex) =>
    range.bases.map((base) => ({
      id: getProductId(range.name, base.name),
      name: range.name,
      category: range.category,
      image_url: getImageUrl(range.name, base.name),
      tintable: Boolean(range.tinting),
      base_name: base.name,
      sort_order: rangeIndex,
      coverage_sq_m_per_litre: range.coverage?.toFixed(2) ?? null,
    })),
  );
}

function createPackSizeRows() {
  return PRODUCT_RANGES.flatMap((range) =>
    range.bases.flatMap((base) =>
      range.litres.map((litres, index) => ({
        id: createId('pack size', range.name, base.name, litres),
        product_id: getProductId(range.name, base.name),
        volume_ml: litres * 1000,
        base_price: base.prices[index].toFixed(2),
        tax_rate: TAX_RATE,
      })),
    ),
  );
}

module.exports = { createPackSizeRows, createProductRows, getProductId };
