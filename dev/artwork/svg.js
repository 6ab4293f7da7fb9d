/** Wraps SVG elements in a document of `width` by `height` pixels. */
function createSvg({ width, height = width, viewBox = `0 0 ${width} ${height}` }, content) {
  return `<svg width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`;
}

/** Scales `content` and moves its origin to `x`, `y`. */
function transformGroup({ x, y, scale = 1 }, content) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${content}</g>`;
}

/** Draws the shadow below an object that stands in a 100 by 100 view box. */
function drawShadow(radius) {
  return `<ellipse cx="50" cy="89" rx="${radius}" ry="4.5" fill="#0001"/>`;
}

module.exports = { createSvg, drawShadow, transformGroup };
