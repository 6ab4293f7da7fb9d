import { buildRoomPaths } from './roomPaths';
import { findRoomTemplate, ROOM_HEIGHT, ROOM_WIDTH } from './roomTemplates';

const HEX_PATTERN = /^#[0-9a-f]{6}$/i;

function renderPath({ d, fill, stroke, strokeWidth, strokeDasharray = 'none' }) {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
}

/** Returns a painted room as SVG markup for printed sheets. It fills its container's width. */
export function renderRoomSvg(roomId, zoneHexes = {}) {
  // The values are interpolated into markup, so nothing but a hex colour may pass.
  for (const [zone, hex] of Object.entries(zoneHexes)) {
    if (hex && !HEX_PATTERN.test(hex)) {
      throw new Error(`zoneHexes.${zone} must have the format #RRGGBB, received ${hex}`);
    }
  }
  const paths = buildRoomPaths(findRoomTemplate(roomId), zoneHexes).map(renderPath).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ROOM_WIDTH} ${ROOM_HEIGHT}" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
}
