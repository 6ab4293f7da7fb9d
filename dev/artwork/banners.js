const { createShadeRows } = require('../seed/catalogue/shades');
const { GIFT_DRAWINGS } = require('./gifts');
const { drawProduct } = require('./products');
const { transformGroup } = require('./svg');

function drawBackground(color) {
  return `<rect width="1080" height="480" fill="${color}"/>`;
}

/** Lays out three drawings of 100 by 100 units in a row, with the centre one largest. */
function drawRow(left, center, right) {
  return `
    ${transformGroup({ x: 60, y: 100, scale: 3.1 }, left)}
    ${transformGroup({ x: 340, y: 45, scale: 4 }, center)}
    ${transformGroup({ x: 710, y: 100, scale: 3.1 }, right)}`;
}

/** Draws an open fan deck with the strip that starts at each of `firstCodes`. */
function drawFanDeck(firstCodes) {
  const shades = createShadeRows();
  const blades = firstCodes.map((firstCode, bladeIndex) => {
    const startIndex = shades.findIndex(({ code }) => code === firstCode);
    const swatches = shades
      .slice(startIndex, startIndex + 6)
      .map(({ hex }, index) => `<path d="M-42 ${-114 - index * 52}h84v48h-84Z" fill="${hex}"/>`);
    return `
      <g transform="rotate(${(bladeIndex - (firstCodes.length - 1) / 2) * 14})">
        <rect x="-48" y="-381" width="96" height="415" rx="10" fill="#fff" stroke="#00000020"/>
        ${swatches.join('')}
      </g>`;
  });
  return transformGroup({ x: 540, y: 408 }, `${blades.join('')}<circle r="11" fill="#9AA0A8"/>`);
}

function drawRaindrop(index) {
  const x = 470 + index * 26;
  const y = 30 + ((index * 47) % 110);
  return `<path d="M${x} ${y}l-7 24" stroke="#7FB0D1" stroke-width="5" stroke-linecap="round"/>`;
}

function drawWindow(x) {
  return `
    <rect x="${x}" y="290" width="84" height="76" fill="#A9C7BF" stroke="#fff" stroke-width="7"/>
    <path d="M${x + 42} 290v76" stroke="#fff" stroke-width="5"/>
    <rect x="${x - 14}" y="276" width="112" height="12" rx="3" fill="#C47A5A"/>`;
}

// Each banner fills a 1080 by 480 view box.
const BANNER_DRAWINGS = {
  'Season prices':
    drawBackground('#F3E2C0') +
    drawRow(
      drawProduct('Exterior Emulsion', '20 litres'),
      drawProduct('Interior Emulsion', '20 litres'),
      drawProduct('Ceiling White', '20 litres'),
    ),
  'Earth and Clay':
    drawBackground('#F2E4D8') +
    drawFanDeck(
      ['085', '073', '061', '157', '145', '133', '037', '019', '091', '103', '115'].map(
        (number) => `EC-${number}`,
      ),
    ),
  'New gifts':
    drawBackground('#E0EDE7') +
    drawRow(
      GIFT_DRAWINGS['Site speaker'],
      GIFT_DRAWINGS['Work backpack'],
      GIFT_DRAWINGS['Tiffin carrier'],
    ),
  'Terrace Seal': `
    ${drawBackground('#DDECF6')}
    <rect y="404" width="1080" height="76" fill="#C8DDEB"/>
    ${Array.from({ length: 22 }, (_, index) => drawRaindrop(index)).join('')}
    <rect x="860" y="150" width="72" height="64" rx="12" fill="#34486B"/>
    <path d="M860 172h72M860 190h72" stroke="#ffffff30" stroke-width="4"/>
    <rect x="520" y="230" width="450" height="190" fill="#F5F1E6"/>
    <rect x="520" y="230" width="450" height="20" fill="#00000012"/>
    <rect x="502" y="204" width="486" height="34" rx="6" fill="#1B5A8C"/>
    ${[566, 840].map(drawWindow).join('')}
    <path d="M707 420V322a38 38 0 0 1 76 0V420Z" fill="#8A5A2B"/>
    <circle cx="769" cy="360" r="4" fill="#E9C46A"/>
    ${transformGroup({ x: 70, y: 70, scale: 4 }, drawProduct('Terrace Seal', 'Waterproofing'))}`,
};

module.exports = { BANNER_DRAWINGS };
