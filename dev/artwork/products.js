const { drawBucket, drawCan, drawJerrycan, drawTin } = require('./containers');

// The container, label colour and label title of each product range.
const PACKAGING = {
  'Interior Emulsion': [drawCan, '#2F6F6A', 'Interior'],
  'Silk Emulsion': [drawBucket, '#1D4B4A', 'Silk emulsion'],
  'Ceiling White': [drawCan, '#6B4A7E', 'Ceiling white'],
  'Acrylic Distemper': [drawBucket, '#37806A', 'Distemper'],
  'Exterior Emulsion': [drawCan, '#B9503A', 'Exterior'],
  'Texture Finish': [drawBucket, '#B5683A', 'Texture'],
  'Roof Tile Paint': [drawCan, '#8E3530', 'Roof tile'],
  'Floor Coat': [drawTin, '#A0473F', 'Floor coat'],
  'Gloss Enamel': [drawCan, '#14365C', 'Gloss enamel'],
  'Satin White Enamel': [drawTin, '#47699A', 'Satin white'],
  'Gloss Black Enamel': [drawTin, '#16233A', 'Gloss black'],
  'Hammered Metal Finish': [drawTin, '#3E4F6B', 'Hammered metal'],
  'Clear Varnish': [drawCan, '#8A5A2B', 'Clear varnish'],
  'Melamine Matt': [drawTin, '#63402A', 'Melamine matt'],
  'Sanding Sealer': [drawJerrycan, '#9C7234', 'Sealer'],
  'Teak Wood Stain': [drawTin, '#97501F', 'Teak stain'],
  'Wall Primer': [drawCan, '#6B7280', 'Wall primer'],
  'Exterior Primer': [drawBucket, '#565F6E', 'Exterior'],
  'Red Oxide Metal Primer': [drawTin, '#77463F', 'Red oxide'],
  'Wood Primer': [drawTin, '#7C7168', 'Wood primer'],
  'Damp Barrier': [drawCan, '#2A6F9E', 'Damp barrier'],
  'Terrace Seal': [drawBucket, '#1B5A8C', 'Terrace seal'],
  'Waterproofing Additive': [drawJerrycan, '#23809F', 'Additive'],
};

/** Draws the container of a range in a 100 by 100 view box, with `caption` at its label's foot. */
function drawProduct(rangeName, caption) {
  const [drawContainer, color, title] = PACKAGING[rangeName];
  return drawContainer({ color, title, caption });
}

module.exports = { drawProduct };
