// Each kind of file lists its columns and the steps that write them. A column may have:
// - aliases: other headings for it.
// - isKey: it identifies the row.
// - isOptional: the column may be absent and its cells empty.
// - emptyValue: the value of an empty cell in a column that must be present.
// - spelledAs: the table and column that hold the stored spellings of its values.
const { CELL_TYPES } = require('./cell-types');
const { createLeadingZeroCheck } = require('./checks');
const { COLORANT, FAN_DECK, PACK_SIZE, PRODUCT, SHADE } = require('./entities');
const { FORMULA_STEP } = require('./formula-step');
const { createUpsertStep } = require('./upsert-step');

function createKeyColumn(name, type, [table, column], aliases = []) {
  return { name, aliases, type, isKey: true, spelledAs: { table, column } };
}

const { code, text } = CELL_TYPES;
const DECK_COLUMN = createKeyColumn('deck', text, ['fan_decks', 'name'], ['fan_deck', 'deck_name']);
const SHADE_CODE_COLUMN = createKeyColumn('shade_code', code, ['shades', 'code']);
const PRODUCT_COLUMN = createKeyColumn('product', text, ['products', 'name'], ['product_name']);
const BASE_COLUMN = {
  ...createKeyColumn('base', text, ['products', 'base_name'], ['base_name']),
  emptyValue: '',
};
const COLORANT_CODE_COLUMN = createKeyColumn(
  'colorant_code',
  code,
  ['colorants', 'code'],
  ['colorant', 'colourant', 'colourant_code'],
);

function addAlias(column, alias) {
  return { ...column, aliases: [...column.aliases, alias] };
}

const shades = {
  columns: [
    DECK_COLUMN,
    addAlias(SHADE_CODE_COLUMN, 'code'),
    { name: 'name', aliases: ['shade_name'], type: CELL_TYPES.text },
    { name: 'hex', type: CELL_TYPES.hex },
    { name: 'deck_order', aliases: ['sort_order'], type: CELL_TYPES.sortOrder, isOptional: true },
  ],
  steps: [
    createUpsertStep({
      label: 'Fan decks',
      entity: FAN_DECK,
      values: { sort_order: 'deck_order' },
      defaults: { sort_order: 0 },
    }),
    createUpsertStep({
      label: 'Shades',
      entity: SHADE,
      values: { name: 'name', hex: 'hex' },
      checks: [createLeadingZeroCheck(SHADE)],
    }),
  ],
};

const colorants = {
  columns: [
    addAlias(COLORANT_CODE_COLUMN, 'code'),
    { name: 'name', aliases: ['colorant_name', 'colourant_name'], type: CELL_TYPES.text },
    { name: 'price_per_ml', aliases: ['price/ml'], type: CELL_TYPES.pricePerMl },
    { name: 'hex', type: CELL_TYPES.hex, isOptional: true },
  ],
  steps: [
    createUpsertStep({
      label: 'Colorants',
      entity: COLORANT,
      values: { name: 'name', price_per_ml: 'price_per_ml', hex: 'hex' },
      defaults: { hex: null },
      checks: [createLeadingZeroCheck(COLORANT)],
    }),
  ],
};

const products = {
  columns: [
    addAlias(PRODUCT_COLUMN, 'name'),
    BASE_COLUMN,
    { name: 'volume_ml', aliases: ['volume', 'pack_size'], type: CELL_TYPES.volume, isKey: true },
    { name: 'base_price', aliases: ['price'], type: CELL_TYPES.packPrice },
    {
      name: 'tax_rate',
      aliases: ['tax', 'gst', 'vat'],
      type: CELL_TYPES.taxRate,
      isOptional: true,
    },
    {
      name: 'category',
      type: CELL_TYPES.text,
      isOptional: true,
      spelledAs: { table: 'products', column: 'category' },
    },
    { name: 'tintable', type: CELL_TYPES.boolean, isOptional: true },
    { name: 'active', type: CELL_TYPES.boolean, isOptional: true },
    { name: 'pack_active', type: CELL_TYPES.boolean, isOptional: true },
    {
      name: 'coverage_sq_m_per_litre',
      aliases: ['coverage'],
      type: CELL_TYPES.coverage,
      isOptional: true,
    },
    { name: 'image_url', aliases: ['image'], type: CELL_TYPES.imageUrl, isOptional: true },
    { name: 'sort_order', type: CELL_TYPES.sortOrder, isOptional: true },
  ],
  steps: [
    createUpsertStep({
      label: 'Products',
      entity: PRODUCT,
      values: {
        category: 'category',
        tintable: 'tintable',
        active: 'active',
        coverage_sq_m_per_litre: 'coverage_sq_m_per_litre',
        image_url: 'image_url',
        sort_order: 'sort_order',
      },
      defaults: { active: true, coverage_sq_m_per_litre: null, image_url: null, sort_order: 0 },
    }),
    createUpsertStep({
      label: 'Pack sizes',
      entity: PACK_SIZE,
      values: { base_price: 'base_price', tax_rate: 'tax_rate', active: 'pack_active' },
      defaults: { active: true },
    }),
  ],
};

const formulas = {
  columns: [
    DECK_COLUMN,
    addAlias(SHADE_CODE_COLUMN, 'shade'),
    PRODUCT_COLUMN,
    BASE_COLUMN,
    COLORANT_CODE_COLUMN,
    { name: 'ml_per_litre', aliases: ['ml_per_liter', 'ml/l'], type: CELL_TYPES.mlPerLitre },
  ],
  steps: [FORMULA_STEP],
};

const KINDS = { shades, colorants, products, formulas };

module.exports = { KINDS };
