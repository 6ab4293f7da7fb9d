const { getImageUrl } = require('../seed/image-paths');
const { createId } = require('../seed/rows');

const COLORANTS = {
  PB: { colorantName: 'Phthalo blue', colorantHex: '#14509B', pricePerMl: '1.85' },
  PG: { colorantName: 'Phthalo green', colorantHex: '#0F6B54', pricePerMl: '2.00' },
  RO: { colorantName: 'Red oxide', colorantHex: '#993D29', pricePerMl: '1.25' },
  YO: { colorantName: 'Yellow oxide', colorantHex: '#C8962B', pricePerMl: '5.00' },
};

// `amounts` is the shade's formula in Interior Emulsion, in ml per litre by colorant code.
const SHADES = [
  { deck: 'Coastal', code: 'CO-214', name: 'Sea Mist', hex: '#A9C7BF', amounts: { PG: 12, YO: 3 } },
  {
    deck: 'Coastal',
    code: 'CO-215',
    name: 'Tide Pool',
    hex: '#7FAAA0',
    amounts: { PG: 20, YO: 5 },
  },
  { deck: 'Coastal', code: 'CO-216', name: 'Deep Lagoon', hex: '#2F6660', amounts: { PG: 48 } },
  { deck: 'Coastal', code: 'CO-340', name: 'Harbour Haze', hex: '#93B0C5', amounts: { PB: 8 } },
  { deck: 'Coastal', code: 'CO-341', name: 'Monsoon Sky', hex: '#84A3BA' },
  {
    deck: 'Coastal',
    code: 'CO-342',
    name: 'Indigo Vat',
    hex: '#34486B',
    amounts: { PB: 52, RO: 6 },
  },
  {
    deck: 'Coastal',
    code: 'CO-410',
    name: 'Dusk Lilac',
    hex: '#A893BF',
    amounts: { PB: 6, RO: 4 },
  },
  { deck: 'Earth and Clay', code: 'EC-001', name: 'Chalk', hex: '#FBFAF6', amounts: { YO: 0.2 } },
  {
    deck: 'Earth and Clay',
    code: 'EC-050',
    name: 'Café Crème',
    hex: '#D0BBA2',
    amounts: { YO: 6 },
  },
  { deck: 'Earth and Clay', code: 'EC-074', name: 'Turmeric', hex: '#DDA93F', amounts: { YO: 36 } },
  {
    deck: 'Earth and Clay',
    code: 'EC-118',
    name: 'Fired Clay',
    hex: '#C47A5A',
    amounts: { RO: 24 },
  },
  {
    deck: 'Earth and Clay',
    code: 'EC-131',
    name: 'Brick Kiln',
    hex: '#9C3B32',
    amounts: { RO: 56 },
  },
];

// `prices` is the base price by pack volume in litres.
const PRODUCTS = [
  {
    name: 'Interior Emulsion',
    category: 'Interior',
    baseName: 'Pastel base',
    coverageSqMPerLitre: '12.00',
    prices: { 1: '400.00', 4: '1520.00', 10: '3650.00', 20: '7000.00' },
  },
  {
    name: 'Exterior Emulsion',
    category: 'Exterior',
    baseName: 'Pastel base',
    coverageSqMPerLitre: null,
    prices: { 1: '520.00', 4: '1980.00' },
  },
  {
    name: 'Wall Primer',
    category: 'Primers',
    baseName: null,
    coverageSqMPerLitre: '10.00',
    prices: { 10: '1850.00' },
  },
  {
    name: 'Wood Primer',
    category: 'Primers',
    baseName: null,
    coverageSqMPerLitre: null,
    prices: { 1: '290.00', 4: '1100.00' },
  },
];

function buildShade({ deck, code, name, hex }) {
  return { id: createId('shade', code), fanDeckId: createId('fan deck', deck), code, name, hex };
}

function buildProduct({ prices, ...product }) {
  return {
    id: createId('product', product.name),
    ...product,
    imageUrl: getImageUrl(product.name, product.baseName),
    tintable: product.baseName !== null,
    active: true,
    packSizes: Object.entries(prices).map(([litres, basePrice]) => ({
      id: createId('pack size', product.name, litres),
      volumeMl: litres * 1000,
      basePrice,
      taxRate: '0.1800',
    })),
  };
}

function buildFormula({ code, amounts }, productName) {
  return {
    shadeId: createId('shade', code),
    productId: createId('product', productName),
    lines: Object.entries(amounts).map(([colorantCode, mlPerLitre]) => ({
      colorantCode,
      ...COLORANTS[colorantCode],
      mlPerLitre: mlPerLitre.toFixed(4),
    })),
  };
}

/** Ids are the same in every call. Sea Mist in 1 L of Interior Emulsion comes first throughout. */
function createDefaultCatalogue() {
  const tintedShades = SHADES.filter(({ amounts }) => amounts);
  return {
    fanDecks: ['Coastal', 'Earth and Clay'].map((name, index) => ({
      id: createId('fan deck', name),
      name,
      sortOrder: index + 1,
    })),
    shades: SHADES.map(buildShade),
    products: PRODUCTS.map(buildProduct),
    formulas: [
      ...tintedShades.map((shade) => buildFormula(shade, 'Interior Emulsion')),
      buildFormula(SHADES[0], 'Exterior Emulsion'),
    ],
  };
}

module.exports = { createDefaultCatalogue };
