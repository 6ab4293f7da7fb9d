const SUBPATH_PATTERN = /M[^M]+/g;
const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;
// The radii, rotation and two flags that precede an arc's end point.
const ARC_PARAMETERS_PATTERN = /A(?:[\d.]+ ){5}/g;

/**
 * Converts SVG path data to one polygon per subpath. `pathData` must use only the absolute commands
 * M, L, Q, C, A and Z, with one space between numbers. Straight edges are exact; a Bézier curve is
 * approximated by its control polygon and an arc by its chord.
 */
export function convertPathToPolygons(pathData) {
  const subpaths = pathData.replace(ARC_PARAMETERS_PATTERN, 'L').match(SUBPATH_PATTERN);
  return subpaths.map((subpath) =>
    Array.from(subpath.matchAll(COORDINATE_PAIR_PATTERN), ([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    })),
  );
}

/** Ray casting: a point is inside when a ray to its right crosses an odd number of edges. */
export function isPointInPolygon({ x, y }, vertices) {
  const crossedEdges = vertices.filter((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const spansRay = Math.min(start.y, end.y) <= y && y < Math.max(start.y, end.y);
    return spansRay && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossedEdges.length % 2 === 1;
}
