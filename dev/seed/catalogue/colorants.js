const { createId } = require('../rows');

const COLORANTS = [
  { code: 'AY', name: 'Azo yellow', hex: '#F2CB1D', price_per_ml: '3.60' },
  { code: 'BR', name: 'Bright red', hex: '#CE2B2B', price_per_ml: '4.20' },
  { code: 'CB', name: 'Carbon black', hex: '#222326', price_per_ml: '0.90' },
  { code: 'DV', name: 'Dioxazine violet', hex: '#4F2C83', price_per_ml: '4.60' },
  { code: 'OR', name: 'Fast orange', hex: '#EA7420', price_per_ml: '3.80' },
  { code: 'PB', name: 'Phthalo blue', hex: '#14509B', price_per_ml: '1.85' },
  { code: 'PG', name: 'Phthalo green', hex: '#0F6B54', price_per_ml: '2.00' },
  { code: 'QM', name: 'Quinacridone magenta', hex: '#A82466', price_per_ml: '5.40' },
  { code: 'RO', name: 'Red oxide', hex: '#993D29', price_per_ml: '1.25' },
  { code: 'RU', name: 'Raw umber', hex: '#5E4A35', price_per_ml: '1.10' },
  { code: 'TW', name: 'Titanium white', hex: '#F4F4F0', price_per_ml: '0.95' },
  { code: 'YO', name: 'Yellow oxide', hex: '#C8962B', price_per_ml: '5.00' },
];

function createColorantRows() {
  return COLORANTS.map((colorant) => ({ id: createId('colorant', colorant.code), ...colorant }));
}

module.exports = { createColorantRows };
