const { createAnnouncementRows } = require('./announcements');
const { createColorantRows } = require('./colorants');
const { createFormulaLineRows } = require('./formulas');
const { createGiftRows } = require('./gifts');
const { createPackSizeRows, createProductRows } = require('./products');
const { createFanDeckRows, createShadeRows } = require('./shades');

/** Returns the rows that the operator maintains, by table, with each table after those it references. */
function createCatalogue(now) {
  const shades = createShadeRows();
  const colorants = createColorantRows();
  return {
    fan_decks: createFanDeckRows(),
    shades,
    colorants,
    products: createProductRows(),
    pack_sizes: createPackSizeRows(),
    formula_lines: createFormulaLineRows(shades, colorants),
    gifts: createGiftRows(),
    announcements: createAnnouncementRows(now),
  };
}

module.exports = { createCatalogue };
