const LOGO_COLORS = ['#34486B', '#4F8A8B', '#A9C7BF', '#E9DFCB', '#DDA93F', '#C47A5A', '#9C4A45'];

function drawBlade(index, attributes) {
  // Only the top blade extends past the pivot, so no corner of another shows below it.
  const height = index === LOGO_COLORS.length - 1 ? 112 : 104;
  return `<rect x="86" y="8" width="28" height="${height}" rx="7" ${attributes}
    transform="rotate(${index * 20 - 60} 100 106)"/>`;
}

/**
 * Draws the fan of seven blades in a 200 by 130 view box, in `color` if one is given. Masks cut
 * the gaps between the blades, so they stay transparent where Android reads only the alpha channel.
 */
function drawLogo(color) {
  return LOGO_COLORS.map((bladeColor, index) => {
    const cutouts = LOGO_COLORS.map((_, otherIndex) =>
      drawBlade(otherIndex, `stroke="#000" stroke-width="${color ? 7 : 3}"`),
    ).slice(index + 1);
    return `
      <mask id="blade-${index}">
        <rect width="200" height="130" fill="#fff"/>
        ${cutouts.join('')}
        <circle cx="100" cy="106" r="4.5"/>
      </mask>
      <g mask="url(#blade-${index})">${drawBlade(index, `fill="${color ?? bladeColor}"`)}</g>`;
  }).join('');
}

module.exports = { drawLogo };
