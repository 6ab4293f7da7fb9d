const { oklch } = require('culori');

const { PRODUCT_RANGES } = require('./product-ranges');
const { getProductId } = require('./products');
const { calculateRecipe } = require('./recipes');

const FIXED_RECIPES = { 'CO-214': { PG: 12, YO: 3 } };
const CODES_WITHOUT_FORMULA = ['CO-341', 'HE-096', 'SS-1966', 'SS-2026'];

function isOfferedIn(range, shade) {
  return range.tinting?.codePrefixes.some((prefix) => shade.code.startsWith(prefix));
}

function createShadeFormulaRows(shade, colorantIds) {
  const recipe = FIXED_RECIPES[shade.code] ?? calculateRecipe(shade.hex);
  return PRODUCT_RANGES.filter((range) => isOfferedIn(range, shade)).flatMap((range) => {
    const base = range.bases.find(({ minLightness }) => oklch(shade.hex).l >= minLightness);
    const productId = getProductId(range.name, base.name);
    return Object.entries(recipe).map(([colorantCode, mlPerLitre]) => ({
      shade_id: shade.id,
      product_id: productId,
      colorant_id: colorantIds.get(colorantCode),
      ml_per_litre: (mlPerLitre * range.tinting.colorantRatio).toPrecision(3),
    }));
  });
}

/** Gives each shade a formula in one base of every range that is offered in its fan deck. */
function createFormulaLineRows(shades, colorants) {
  const colorantIds = new Map(colorants.map(({ code, id }) => [code, id]));
  return shades
    .filter(({ code }) => !CODES_WITHOUT_FORMULA.includes(code))
    .flatMap((shade) => createShadeFormulaRows(shade, colorantIds));
}

module.exports = { createFormulaLineRows };
