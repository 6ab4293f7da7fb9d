const ALL_CODE_PREFIXES = ['SS', 'CO', 'EC', 'WN', 'HE'];

// `prices` follow the order of `litres`. A shade takes the first base whose `minLightness` (OKLCH)
// it reaches. `tinting` lists the range's fan decks and scales the colorant amounts.
const TINTABLE_RANGES = [
  {
    name: 'Interior Emulsion',
    category: 'Interior',
    coverage: 12,
    litres: [1, 4, 10, 20],
    tinting: { codePrefixes: ALL_CODE_PREFIXES, colorantRatio: 1 },
    bases: [
      { name: 'Pastel base', minLightness: 0.78, prices: [400, 1520, 3650, 6980] },
      { name: 'Mid base', minLightness: 0.58, prices: [385, 1460, 3510, 6720] },
      { name: 'Deep base', minLightness: 0, prices: [365, 1390, 3340, 6390] },
    ],
  },
  {
    name: 'Silk Emulsion',
    category: 'Interior',
    coverage: 14,
    litres: [0.2, 1, 4, 10],
    tinting: { codePrefixes: ['SS', 'EC', 'WN', 'HE'], colorantRatio: 1.05 },
    bases: [
      { name: 'Pastel base', minLightness: 0.78, prices: [165, 640, 2480, 6050] },
      { name: 'Mid base', minLightness: 0.58, prices: [160, 615, 2390, 5820] },
      { name: 'Deep base', minLightness: 0, prices: [155, 590, 2290, 5580] },
    ],
  },
  {
    name: 'Exterior Emulsion',
    category: 'Exterior',
    coverage: 9,
    litres: [1, 4, 20],
    tinting: { codePrefixes: ALL_CODE_PREFIXES, colorantRatio: 0.9 },
    bases: [
      { name: 'Pastel base', minLightness: 0.84, prices: [460, 1760, 8150] },
      { name: 'Mid base', minLightness: 0.6, prices: [440, 1690, 7820] },
      { name: 'Deep base', minLightness: 0, prices: [425, 1620, 7490] },
    ],
  },
  {
    name: 'Texture Finish',
    category: 'Exterior',
    litres: [4, 20],
    tinting: { codePrefixes: ['EC'], colorantRatio: 0.7 },
    bases: [{ name: 'Neutral base', minLightness: 0, prices: [1180, 5350] }],
  },
  {
    name: 'Gloss Enamel',
    category: 'Enamels',
    coverage: 15,
    litres: [0.5, 1, 4],
    tinting: { codePrefixes: ['WN', 'HE'], colorantRatio: 0.85 },
    bases: [
      { name: 'Pastel base', minLightness: 0.7, prices: [195, 370, 1410] },
      { name: 'Deep base', minLightness: 0, prices: [185, 350, 1340] },
    ],
  },
];

// Name, pack sizes in litres, their prices, and square metres per litre where that is known.
const READY_MIXED_BY_CATEGORY = {
  Interior: [
    ['Ceiling White', [4, 10, 20], [980, 2300, 4380], 11],
    ['Acrylic Distemper', [5, 10, 20], [520, 980, 1840], 8],
  ],
  Exterior: [
    ['Roof Tile Paint', [1, 4, 10], [420, 1590, 3820], 8],
    ['Floor Coat', [1, 4], [540, 2060], 6],
  ],
  Enamels: [
    ['Satin White Enamel', [0.5, 1, 4], [225, 430, 1650], 14],
    ['Gloss Black Enamel', [0.2, 0.5, 1, 4], [82, 175, 330, 1260], 16],
    ['Hammered Metal Finish', [0.5, 1, 4], [290, 555, 2120], 9],
  ],
  'Wood finishes': [
    ['Clear Varnish', [0.5, 1, 4], [190, 360, 1380], 13],
    ['Melamine Matt', [1, 4, 20], [445, 1710, 8150], 10],
    ['Sanding Sealer', [1, 4, 20], [340, 1290, 6100], 10],
    ['Teak Wood Stain', [0.1, 0.5, 1], [78, 310, 590]],
  ],
  Primers: [
    ['Wall Primer', [1, 4, 10, 20], [210, 790, 1850, 3520], 14],
    ['Exterior Primer', [1, 4, 10, 20], [240, 910, 2160, 4090], 11],
    ['Red Oxide Metal Primer', [0.5, 1, 4], [135, 250, 940], 13],
    ['Wood Primer', [0.5, 1, 4], [150, 285, 1080], 12],
  ],
  Waterproofing: [
    ['Damp Barrier', [1, 4, 10], [480, 1840, 4390], 4],
    ['Terrace Seal', [4, 10, 20], [1490, 3560, 6790], 2],
    ['Waterproofing Additive', [1, 5, 20], [175, 760, 2680]],
  ],
};

const READY_MIXED_RANGES = Object.entries(READY_MIXED_BY_CATEGORY).flatMap(([category, products]) =>
  products.map(([name, litres, prices, coverage]) => ({
    name,
    category,
    coverage,
    litres,
    bases: [{ name: null, prices }],
  })),
);

const PRODUCT_RANGES = [...TINTABLE_RANGES, ...READY_MIXED_RANGES];

module.exports = { PRODUCT_RANGES };
