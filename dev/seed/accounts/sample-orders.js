// A line is the number of packs, the range, the pack size in litres and an optional shade code.
const LINES = {
  villaInterior: [
    [2, 'Interior Emulsion', 4, 'HE-077'],
    [2, 'Interior Emulsion', 20, 'WN-021'],
    [2, 'Silk Emulsion', 4, 'HE-034'],
  ],
  bungalowFront: [
    [3, 'Exterior Emulsion', 4, 'EC-118'],
    [3, 'Gloss Enamel', 4, 'WN-002'],
  ],
  bedroom: [
    [4, 'Interior Emulsion', 1, 'CO-214'],
    [2, 'Wall Primer', 10],
  ],
  apartmentBlock: [
    [2, 'Interior Emulsion', 10, 'CO-252'],
    [2, 'Interior Emulsion', 4, 'EC-101'],
    [3, 'Interior Emulsion', 20, 'WN-021'],
    [2, 'Silk Emulsion', 4, 'SS-1800'],
    [2, 'Exterior Emulsion', 20, 'EC-050'],
    [1, 'Texture Finish', 20, 'EC-118'],
    [3, 'Gloss Enamel', 4, 'WN-001'],
    [2, 'Ceiling White', 20],
    [3, 'Wall Primer', 20],
    [1, 'Exterior Primer', 20],
    [2, 'Red Oxide Metal Primer', 4],
    [1, 'Terrace Seal', 20],
  ],
  shelfStock: [
    [12, 'Interior Emulsion', 1],
    [6, 'Interior Emulsion', 4],
    [4, 'Ceiling White', 4],
    [5, 'Acrylic Distemper', 10],
  ],
  joinery: [
    [4, 'Melamine Matt', 4],
    [3, 'Sanding Sealer', 4],
    [12, 'Teak Wood Stain', 0.5],
    [6, 'Clear Varnish', 1],
  ],
  terrace: [
    [3, 'Terrace Seal', 20],
    [4, 'Damp Barrier', 4],
    [6, 'Waterproofing Additive', 5],
  ],
  railings: [
    [2, 'Gloss Enamel', 4, 'HE-053'],
    [12, 'Gloss Black Enamel', 1],
    [3, 'Red Oxide Metal Primer', 4],
  ],
  school: [
    [2, 'Interior Emulsion', 20, 'SS-1242'],
    [2, 'Interior Emulsion', 10, 'SS-1718'],
    [1, 'Interior Emulsion', 10, 'SS-1429'],
    [2, 'Wall Primer', 10],
  ],
  featureWall: [[2, 'Silk Emulsion', 4, 'HE-059']],
};

// `statusNotes` holds the operator's note for a step of the timeline.
const SAMPLE_ORDERS = [
  {
    daysAgo: 0,
    status: 'Submitted',
    lines: LINES.villaInterior,
    note: 'Please deliver after 4 pm.',
  },
  { daysAgo: 1, status: 'Confirmed', lines: LINES.bungalowFront },
  { daysAgo: 3, status: 'Dispatched', lines: LINES.bedroom },
  {
    daysAgo: 4,
    status: 'Delivered',
    lines: LINES.apartmentBlock,
    addressLabel: 'Baner site',
    note: 'Unload at gate 2 and ask for Mr Jadhav.',
    statusNotes: { Dispatched: 'Van MH 12 QW 4821.', Delivered: 'Received by Mr Jadhav.' },
  },
  { daysAgo: 5, status: 'Cancelled', lines: LINES.featureWall },
  {
    daysAgo: 6,
    status: 'Dispatched',
    lines: LINES.terrace,
    addressLabel: 'Godown',
    statusNotes: { Dispatched: 'Coming by road from the factory. Lorry receipt 58214.' },
  },
  {
    daysAgo: 8,
    status: 'Confirmed',
    lines: LINES.joinery,
    statusNotes: { Confirmed: 'Melamine Matt is due at the depot this week.' },
  },
  { daysAgo: 12, status: 'Delivered', lines: LINES.shelfStock },
  { daysAgo: 16, status: 'Delivered', lines: LINES.school },
  { daysAgo: 21, status: 'Delivered', lines: LINES.railings },
  { daysAgo: 25, status: 'Delivered', lines: [...LINES.villaInterior, ...LINES.bungalowFront] },
  { daysAgo: 30, status: 'Delivered', lines: [...LINES.featureWall, ...LINES.joinery] },
  { daysAgo: 36, status: 'Delivered', lines: LINES.terrace, addressLabel: 'Godown' },
  {
    daysAgo: 41,
    status: 'Cancelled',
    lines: LINES.school,
    statusNotes: { Cancelled: 'Cancelled at your request, as the job was postponed.' },
  },
  { daysAgo: 45, status: 'Delivered', lines: [...LINES.bedroom, ...LINES.shelfStock] },
  { daysAgo: 52, status: 'Delivered', lines: LINES.featureWall },
  { daysAgo: 58, status: 'Delivered', lines: [...LINES.bungalowFront, ...LINES.railings] },
  { daysAgo: 63, status: 'Delivered', lines: [...LINES.terrace, ...LINES.shelfStock] },
  { daysAgo: 70, status: 'Delivered', lines: LINES.villaInterior },
  { daysAgo: 77, status: 'Delivered', lines: LINES.joinery },
  { daysAgo: 83, status: 'Cancelled', lines: LINES.railings },
  { daysAgo: 88, status: 'Delivered', lines: [...LINES.school, ...LINES.railings] },
  { daysAgo: 96, status: 'Delivered', lines: [...LINES.bedroom, ...LINES.featureWall] },
  { daysAgo: 104, status: 'Delivered', lines: LINES.shelfStock, addressLabel: 'Godown' },
  { daysAgo: 113, status: 'Delivered', lines: [...LINES.villaInterior, ...LINES.joinery] },
];

module.exports = { SAMPLE_ORDERS };
