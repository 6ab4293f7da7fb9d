import { convertPathToPolygons, isPointInPolygon } from '../../utils/polygon';
import { isZone } from './roomPaths';
import { BEDROOM } from './templates/bedroom';
import { DINING_ROOM } from './templates/diningRoom';
import { HOUSE_FRONT } from './templates/houseFront';
import { KITCHEN } from './templates/kitchen';
import { LIVING_ROOM } from './templates/livingRoom';
import { STUDY } from './templates/study';

export const ROOM_WIDTH = 360;
export const ROOM_HEIGHT = 300;
export const ROOM_ASPECT_RATIO = ROOM_WIDTH / ROOM_HEIGHT;
// A landscape crop removes mostly floor, which cannot be painted.
const TOP_CROP_FRACTION = 0.15;

/**
 * A template is `{ id, name, focusX, trimFocusX, shapes }`, in viewBox units. A portrait
 * crop is centred on `focusX`, or on `trimFocusX` to show the most trim. `shapes` are in paint
 * order, back to front. A shape has:
 * - `d`: SVG path data, in the subset that `convertPathToPolygons` accepts.
 * - `fill` (optional): a zone, or a material from roomPaths.js. Without it, only lines are drawn.
 * - `line` (optional): a line style from roomPaths.js.
 * - `over` (optional): the zone under an unfilled shape, which determines its line colour.
 * - `outline` (optional): path data drawn over a zone shape while that zone is highlighted.
 */
export const ROOM_TEMPLATES = [LIVING_ROOM, BEDROOM, KITCHEN, DINING_ROOM, STUDY, HOUSE_FRONT];

/** Returns the template for `roomId`, or the living room when `roomId` is unknown. */
export function findRoomTemplate(roomId) {
  return ROOM_TEMPLATES.find((template) => template.id === roomId) ?? LIVING_ROOM;
}

/** Returns the largest rectangle of the drawing that has `aspectRatio` (width / height). */
export function calculateCrop(template, aspectRatio, focusZone) {
  const focusX = focusZone === 'trim' ? template.trimFocusX : template.focusX;
  const width = Math.min(ROOM_HEIGHT * aspectRatio, ROOM_WIDTH);
  const height = Math.min(ROOM_WIDTH / aspectRatio, ROOM_HEIGHT);
  const x = Math.min(Math.max(focusX - width / 2, 0), ROOM_WIDTH - width);
  const y = (ROOM_HEIGHT - height) * TOP_CROP_FRACTION;
  return { x, y, width, height };
}

function isPointInShape(point, shape) {
  return convertPathToPolygons(shape.d).some((polygon) => isPointInPolygon(point, polygon));
}

/** Returns the zone visible at `point` (viewBox units), or null for any unpaintable surface. */
export function findZoneAtPoint(roomId, point) {
  const { shapes } = findRoomTemplate(roomId);
  const frontShape = shapes.findLast((shape) => shape.fill && isPointInShape(point, shape));
  return frontShape && isZone(frontShape.fill) ? frontShape.fill : null;
}
