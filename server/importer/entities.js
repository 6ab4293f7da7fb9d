// How a file's names and codes identify stored rows.
// - keyColumns: the file's columns that make up the key.
// - storedKeysSql: selects each stored row's id and its key, under the file's column names.
// - insertedKey: the table's key columns and their SQL values; "parent" is the parent's stored row.

const FAN_DECK = {
  noun: 'fan deck',
  table: 'fan_decks',
  keyColumns: ['deck'],
  storedKeysSql: 'SELECT id, name AS deck FROM fan_decks',
  insertedKey: { name: 'deck' },
};

const SHADE = {
  noun: 'shade',
  table: 'shades',
  parent: FAN_DECK,
  keyColumns: ['deck', 'shade_code'],
  storedKeysSql: `
    SELECT shades.id, fan_decks.name AS deck, code AS shade_code
    FROM shades JOIN fan_decks ON fan_decks.id = fan_deck_id`,
  insertedKey: { fan_deck_id: 'parent.id', code: 'shade_code' },
};

const COLORANT = {
  noun: 'colorant',
  table: 'colorants',
  keyColumns: ['colorant_code'],
  storedKeysSql: 'SELECT id, code AS colorant_code FROM colorants',
  insertedKey: { code: 'colorant_code' },
};

const PRODUCT = {
  noun: 'product',
  table: 'products',
  keyColumns: ['base', 'product'],
  storedKeysSql: `SELECT id, name AS product, coalesce(base_name, '') AS base FROM products`,
  insertedKey: { name: 'product', base_name: `nullif(base, '')` },
};

const PACK_SIZE = {
  noun: 'pack size',
  table: 'pack_sizes',
  parent: PRODUCT,
  keyColumns: ['base', 'product', 'volume_ml'],
  storedKeysSql: `
    SELECT pack_sizes.id, product, base, volume_ml
    FROM pack_sizes JOIN (${PRODUCT.storedKeysSql}) products ON products.id = product_id`,
  insertedKey: { product_id: 'parent.id', volume_ml: 'volume_ml' },
};

/** Returns a JOIN clause that adds the entity's stored row, as `alias`, to rows of the file. */
function buildStoredRowJoin(entity, alias) {
  return `JOIN (${entity.storedKeysSql}) ${alias} USING (${entity.keyColumns})`;
}

module.exports = { FAN_DECK, SHADE, COLORANT, PRODUCT, PACK_SIZE, buildStoredRowJoin };
