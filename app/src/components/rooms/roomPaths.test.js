import { wcagContrast } from 'culori/fn';

import { buildRoomPaths } from './roomPaths';

const WALL = { fill: 'walls', d: 'M0 0 9 0 9 9Z', outline: 'M3 1 8 1 8 6Z' };
const WALL_DETAIL = { over: 'walls', d: 'M5 1 5 4' };
const SOFA = { fill: 'white', d: 'M4 4 9 4 9 9Z' };
const SHADE_HEXES = ['#000000', '#1F2A40', '#6B6B6B', '#757575', '#C4785A', '#FFFFFF'];

test.each([undefined, null])('a zone whose hex is %s is off-white', (hex) => {
  const [wallPath] = buildRoomPaths({ shapes: [WALL] }, { walls: hex });

  expect(wallPath.fill).toBe('#F3F1EB');
});

test.each(SHADE_HEXES)('edges, details and the outline stay visible on %s', (hex) => {
  const paths = buildRoomPaths({ shapes: [WALL, WALL_DETAIL] }, { walls: hex }, 'walls');

  const contrastRatios = paths.map((path) => wcagContrast(path.stroke, hex));
  expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(2.5);
});

test('the outline is painted between its zone and the furniture', () => {
  const paths = buildRoomPaths({ shapes: [WALL, SOFA] }, {}, 'walls');

  expect(paths.map((path) => path.d)).toEqual([WALL.d, WALL.outline, SOFA.d]);
});

test('highlighting a zone does not alter its fill', () => {
  const paths = buildRoomPaths({ shapes: [WALL] }, { walls: '#A9C7BF' }, 'walls');

  expect(paths.map((path) => path.fill)).toEqual(['#A9C7BF', 'none']);
});
