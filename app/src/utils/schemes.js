import { ZONES } from '../constants/zones';

/**
 * `shadesByZone` has a shade for each painted zone. `removedZones` are those whose shade has left
 * the catalogue. `savedSchemeId` identifies the saved scheme that this one was opened from.
 */
export const EMPTY_SCHEME = {
  roomId: 'living-room',
  shadesByZone: {},
  removedZones: [],
  savedSchemeId: null,
};

export function listPaintedZones(shadesByZone) {
  return ZONES.filter((zone) => shadesByZone[zone]);
}

function mapPaintedZones(shadesByZone, getValue) {
  return Object.fromEntries(
    listPaintedZones(shadesByZone).map((zone) => [zone, getValue(shadesByZone[zone])]),
  );
}

export function getZoneHexes(shadesByZone) {
  return mapPaintedZones(shadesByZone, (shade) => shade.hex);
}

export function getZoneShadeIds(shadesByZone) {
  return mapPaintedZones(shadesByZone, (shade) => shade.id);
}

/** Returns the `shadesByZone` and `removedZones` for a map of zone to shade id. */
export function resolveZoneShades(zoneShadeIds, findShade) {
  const shadesByZone = {};
  const removedZones = [];
  for (const zone of listPaintedZones(zoneShadeIds)) {
    const shade = findShade(zoneShadeIds[zone]);
    if (shade) shadesByZone[zone] = shade;
    else removedZones.push(zone);
  }
  return { shadesByZone, removedZones };
}

/** Converts the API's saved scheme to the shape of `EMPTY_SCHEME`. */
export function convertSavedScheme({ id, roomTemplate, zoneShades, shades }) {
  const findShade = (shadeId) => shades.find((shade) => shade.id === shadeId);
  return { roomId: roomTemplate, savedSchemeId: id, ...resolveZoneShades(zoneShades, findShade) };
}

/**
 * Returns the saved scheme that saving `scheme` as `name` replaces: the one that it was opened from,
 * or an identical one, which an earlier save whose response was lost has created.
 */
export function findSchemeToReplace(savedSchemes, scheme, name) {
  const hasEqualContent = ({ roomTemplate, zoneShades }) =>
    roomTemplate === scheme.roomId &&
    ZONES.every((zone) => zoneShades[zone] === scheme.shadesByZone[zone]?.id);
  return savedSchemes.find(
    (saved) => saved.name === name && (saved.id === scheme.savedSchemeId || hasEqualContent(saved)),
  );
}

/** The name of the shade on `zone`, or why it has none. */
export function describeZoneShade({ shadesByZone, removedZones }, zone) {
  if (removedZones.includes(zone)) return 'Shade removed';
  return shadesByZone[zone]?.name ?? 'Not painted';
}

/** "walls in Sea Mist, trim in Chalk", for screen readers. */
export function describeShades(shadesByZone) {
  const phrases = listPaintedZones(shadesByZone).map(
    (zone) => `${zone} in ${shadesByZone[zone].name}`,
  );
  return phrases.join(', ') || 'not painted';
}

export function describeRemovedZones(removedZones) {
  const lastZone = removedZones.at(-1);
  if (removedZones.length === 1) return `The shade on the ${lastZone} is no longer in the range.`;
  const otherZones = removedZones.slice(0, -1).join(', ');
  return `The shades on the ${otherZones} and ${lastZone} are no longer in the range.`;
}
