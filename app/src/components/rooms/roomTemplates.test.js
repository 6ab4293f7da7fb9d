import { calculateCrop, findRoomTemplate, findZoneAtPoint, ROOM_TEMPLATES } from './roomTemplates';

const ALL_ZONES = new Set(['walls', 'trim', 'ceiling']);

function findVisibleZones(roomId, crop) {
  const zones = [];
  for (let x = crop.x; x <= crop.x + crop.width; x += 25) {
    for (let y = crop.y; y <= crop.y + crop.height; y += 7) {
      zones.push(findZoneAtPoint(roomId, { x, y }));
    }
  }
  return new Set(zones.filter(Boolean));
}

describe('findRoomTemplate', () => {
  test.each([
    ['living-room', 'Living room'],
    ['bedroom', 'Bedroom'],
    ['kitchen', 'Kitchen'],
    ['dining-room', 'Dining room'],
    ['study', 'Study'],
    ['house-front', 'House front'],
  ])('finds %s', (roomId, expectedName) => {
    expect(findRoomTemplate(roomId).name).toBe(expectedName);
  });

  test('falls back to the living room for an unknown id', () => {
    expect(findRoomTemplate('garage').id).toBe('living-room');
  });
});

test('calculateCrop centres on the trim when it is the focus zone', () => {
  const crop = calculateCrop({ focusX: 100, trimFocusX: 250 }, 0.5, 'trim');

  expect(crop).toEqual({ x: 175, y: 0, width: 150, height: 300 });
});

describe.each(ROOM_TEMPLATES)('$name', (template) => {
  const { id, shapes } = template;

  test.each([0.55, 3])('shows all three zones when cropped to a ratio of %s', (aspectRatio) => {
    expect(findVisibleZones(id, calculateCrop(template, aspectRatio))).toEqual(ALL_ZONES);
  });

  test('has an outline for each zone', () => {
    const outlinedZones = shapes.filter((shape) => shape.outline).map((shape) => shape.fill);

    expect(new Set(outlinedZones)).toEqual(ALL_ZONES);
  });

  test('uses only the path commands that the hit test supports', () => {
    expect(shapes.filter((shape) => !/^M[MLQCAZ\d .-]+$/.test(shape.d))).toEqual([]);
  });
});

describe('findZoneAtPoint', () => {
  test.each([
    ['living-room', 'back wall', 200, 120, 'walls'],
    ['living-room', 'door', 30, 160, 'trim'],
    ['living-room', 'ceiling', 120, 20, 'ceiling'],
    ['living-room', 'sofa in front of the wall', 135, 170, null],
    ['living-room', 'glass inside the window frame', 245, 100, null],
    ['living-room', 'floor', 320, 280, null],
    ['bedroom', 'gable wall', 170, 130, 'walls'],
    ['bedroom', 'cornice', 172, 42, 'trim'],
    ['bedroom', 'sloped ceiling', 40, 40, 'ceiling'],
    ['bedroom', 'skylight', 275, 60, null],
    ['kitchen', 'wall', 245, 120, 'walls'],
    ['kitchen', 'door', 300, 210, 'trim'],
    ['kitchen', 'ceiling', 240, 20, 'ceiling'],
    ['kitchen', 'cooker hood', 62, 85, null],
    ['dining-room', 'wall', 180, 125, 'walls'],
    ['dining-room', 'panelling', 25, 210, 'trim'],
    ['dining-room', 'ceiling', 100, 25, 'ceiling'],
    ['dining-room', 'table', 150, 205, null],
    ['study', 'wall', 150, 80, 'walls'],
    ['study', 'bookcase', 300, 235, 'trim'],
    ['study', 'ceiling', 60, 25, 'ceiling'],
    ['study', 'pinboard', 160, 118, null],
    ['house-front', 'gable wall', 90, 220, 'walls'],
    ['house-front', 'front door', 246, 205, 'trim'],
    ['house-front', 'porch ceiling', 240, 108, 'ceiling'],
    ['house-front', 'sky', 180, 15, null],
  ])('in %s, maps the %s at (%d, %d) to %s', (roomId, _surface, x, y, expectedZone) => {
    expect(findZoneAtPoint(roomId, { x, y })).toBe(expectedZone);
  });

  test('returns null outside the drawing', () => {
    expect(findZoneAtPoint('living-room', { x: -50, y: 120 })).toBeNull();
  });
});
