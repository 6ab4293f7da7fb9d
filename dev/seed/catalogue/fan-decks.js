function createRange(start, step, count) {
  return Array.from({ length: count }, (_, index) => start + index * step);
}

// A tone is a strip's OKLCH lightness, from its first shade to its last, and its peak chroma.
// A dark yellow looks olive, so `yellowOffset` raises the last lightness of yellow strips.
const TONES = {
  bright: { lightness: [0.935, 0.53], chroma: 0.175, yellowOffset: 0.3 },
  clear: { lightness: [0.915, 0.46], chroma: 0.135, yellowOffset: 0.24 },
  rich: { lightness: [0.895, 0.465], chroma: 0.112, yellowOffset: 0.06 },
  soft: { lightness: [0.925, 0.41], chroma: 0.095, yellowOffset: 0.12 },
  muted: { lightness: [0.9, 0.4], chroma: 0.066, yellowOffset: 0.04 },
  greyed: { lightness: [0.885, 0.34], chroma: 0.038, yellowOffset: 0.02 },
  deep: { lightness: [0.8, 0.32], chroma: 0.08, yellowOffset: 0.06 },
  spice: { lightness: [0.86, 0.42], chroma: 0.15, yellowOffset: 0.29 },
  white: { lightness: [0.982, 0.865], chroma: 0.026, yellowOffset: 0 },
  cream: { lightness: [0.972, 0.83], chroma: 0.046, yellowOffset: 0 },
  grey: { lightness: [0.88, 0.28], chroma: 0.014, yellowOffset: 0 },
};

// A section has one strip for each of its OKLCH hues in each of its tones.
const FAN_DECKS = [
  {
    name: 'Signature Spectrum',
    codePrefix: 'SS',
    firstNumber: 1001,
    sections: [
      {
        hues: createRange(18, 9, 40),
        tones: [TONES.bright, TONES.clear, TONES.soft, TONES.muted, TONES.greyed],
      },
    ],
  },
  {
    name: 'Coastal',
    codePrefix: 'CO',
    firstNumber: 201,
    sections: [
      { hues: [148, 165], tones: [TONES.muted] },
      { hues: createRange(177, 9, 10), tones: [TONES.muted, TONES.soft, TONES.greyed] },
      { hues: createRange(213, 7, 8), tones: [TONES.rich] },
    ],
  },
  {
    name: 'Earth and Clay',
    codePrefix: 'EC',
    firstNumber: 1,
    sections: [
      { hues: createRange(23, 6, 15), tones: [TONES.muted] },
      { hues: createRange(20, 6, 15), tones: [TONES.rich] },
    ],
  },
  {
    name: 'Whites and Neutrals',
    codePrefix: 'WN',
    firstNumber: 1,
    sections: [
      { hues: [92, 84, 68, 48], tones: [TONES.white, TONES.cream] },
      { hues: [15, 310, 260, 220, 165, 120], tones: [TONES.white] },
      { hues: [90, 55, 10, 290, 245, 160], tones: [TONES.grey] },
    ],
  },
  {
    name: 'Heritage',
    codePrefix: 'HE',
    firstNumber: 1,
    sections: [
      { hues: createRange(7, 15, 6), tones: [TONES.spice] },
      { hues: createRange(117, 24, 10), tones: [TONES.deep] },
    ],
  },
];

// These replace the generated name and colour at their code. Tests and sample orders use them.
const FIXED_SHADES = {
  'CO-214': { name: 'Sea Mist', hex: '#A9C7BF' },
  'CO-341': { name: 'Monsoon Sky', hex: '#84A3BA' },
  'EC-118': { name: 'Fired Clay', hex: '#C47A5A' },
  'EC-050': { name: 'Café Crème', hex: '#D0BBA2' },
  'WN-001': { name: 'Chalk', hex: '#FBFAF6' },
  'WN-002': { name: 'Jasmine', hex: '#F5F1E6' },
  'WN-021': { name: 'Raw Silk', hex: '#E9DFCB' },
  'HE-034': { name: 'Turmeric', hex: '#DDA93F' },
  'HE-077': { name: 'Indigo Vat', hex: '#34486B' },
};

module.exports = { FAN_DECKS, FIXED_SHADES };
