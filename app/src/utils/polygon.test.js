import { convertPathToPolygons, isPointInPolygon } from './polygon';

function createPolygon(...coordinatePairs) {
  return coordinatePairs.map(([x, y]) => ({ x, y }));
}

describe('convertPathToPolygons', () => {
  test('returns one polygon per subpath', () => {
    expect(convertPathToPolygons('M0 0 4 0 4 4ZM6 6L9 6 9 9Z')).toEqual([
      createPolygon([0, 0], [4, 0], [4, 4]),
      createPolygon([6, 6], [9, 6], [9, 9]),
    ]);
  });

  test('parses negative and decimal coordinates', () => {
    expect(convertPathToPolygons('M-10 0.5 4.2 -3 4 4Z')).toEqual([
      createPolygon([-10, 0.5], [4.2, -3], [4, 4]),
    ]);
  });

  test('approximates a Bézier curve by its control polygon', () => {
    expect(convertPathToPolygons('M0 0Q5 8 10 0Z')).toEqual([
      createPolygon([0, 0], [5, 8], [10, 0]),
    ]);
  });

  test('approximates an arc by its chord', () => {
    expect(convertPathToPolygons('M0 5A7.5 5 0 0 1 7.5 0L7.5 5Z')).toEqual([
      createPolygon([0, 5], [7.5, 0], [7.5, 5]),
    ]);
  });
});

describe('isPointInPolygon', () => {
  const concavePolygon = createPolygon([0, 0], [10, 0], [10, 10], [5, 4], [0, 10]);

  test.each([
    ['an interior point', { x: 5, y: 2 }, true],
    ['an interior point whose ray passes through a vertex', { x: 2, y: 4 }, true],
    ['a point in the concavity', { x: 5, y: 8 }, false],
    ['a point to the left', { x: -1, y: 2 }, false],
    ['a point to the right', { x: 11, y: 2 }, false],
    ['an exterior point collinear with a horizontal edge', { x: -1, y: 0 }, false],
  ])('classifies %s', (_description, point, expected) => {
    expect(isPointInPolygon(point, concavePolygon)).toBe(expected);
  });
});
