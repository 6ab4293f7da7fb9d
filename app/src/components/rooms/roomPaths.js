import {
  formatHex,
  interpolate,
  modeLrgb,
  modeRgb,
  useMode as registerMode,
  wcagContrast,
} from 'culori/fn';
import { UNPAINTED_ZONE_HEXES } from '../../constants/zones';

registerMode(modeRgb);
registerMode(modeLrgb);

const DARK_LINE_HEX = '#2B2E35';
const WHITE_HEX = '#FFFFFF';
const MIN_LINE_CONTRAST = 2.5;
const LIGHT_LINE_WHITE_RATIO = 0.5;

// Materials are near-neutral so that they do not bias the perception of a shade.
const MATERIAL_HEXES = {
  white: WHITE_HEX,
  rug: '#FAF9F6',
  linen: '#EFEDE8',
  floor: '#ECE9E3',
  wood: '#DDD8CF',
  metal: '#74777E',
  glass: '#F7FAFC',
  sky: '#F1F5F8',
  foliage: '#F1F3EE',
  lawn: '#E3E7DE',
};

const LINE_STYLES = {
  regular: { strokeWidth: 1 },
  fine: { strokeWidth: 0.6 },
  bold: { strokeWidth: 2.2 },
  faint: { strokeWidth: 0.8, stroke: '#D2CDC3' },
  glint: { strokeWidth: 1, stroke: '#C9D3DB' },
  stitch: { strokeWidth: 1, stroke: '#C9C4BA', strokeDasharray: '2 3' },
};

export function isZone(fill) {
  return fill in UNPAINTED_ZONE_HEXES;
}

function getSurfaceHex(surface, zoneHexes) {
  return isZone(surface)
    ? (zoneHexes[surface] ?? UNPAINTED_ZONE_HEXES[surface])
    : MATERIAL_HEXES[surface];
}

function isDarkSurface(surfaceHex) {
  return wcagContrast(surfaceHex, DARK_LINE_HEX) < MIN_LINE_CONTRAST;
}

/** A dark shade takes a lighter tint of itself, because pure white lines would dominate it. */
function getLineHex(surfaceHex) {
  return isDarkSurface(surfaceHex)
    ? formatHex(interpolate([surfaceHex, WHITE_HEX])(LIGHT_LINE_WHITE_RATIO))
    : DARK_LINE_HEX;
}

function buildShapePath({ d, fill, line = 'regular', over }, zoneHexes) {
  const zone = isZone(fill) ? fill : over;
  return {
    d,
    fill: fill ? getSurfaceHex(fill, zoneHexes) : 'none',
    stroke: zone ? getLineHex(getSurfaceHex(zone, zoneHexes)) : DARK_LINE_HEX,
    ...LINE_STYLES[line],
    testID: isZone(fill) ? `zone-${fill}` : undefined,
  };
}

function buildOutlinePath({ fill, outline }, zoneHexes) {
  return {
    d: outline,
    fill: 'none',
    stroke: isDarkSurface(getSurfaceHex(fill, zoneHexes)) ? WHITE_HEX : DARK_LINE_HEX,
    strokeWidth: 1.4,
    strokeDasharray: '3.5 4',
    testID: `outline-${fill}`,
  };
}

/** Resolves a template's shapes to `Path` props in paint order, for both screen and print. */
export function buildRoomPaths(template, zoneHexes = {}, highlightedZone = null) {
  return template.shapes.flatMap((shape) => {
    const shapePath = buildShapePath(shape, zoneHexes);
    const isOutlined = shape.outline && shape.fill === highlightedZone;
    // The outline directly follows its shape, so that everything in front occludes it.
    return isOutlined ? [shapePath, buildOutlinePath(shape, zoneHexes)] : [shapePath];
  });
}
