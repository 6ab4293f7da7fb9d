const assert = require('node:assert/strict');
const { test } = require('node:test');
const { samplePreviewHexes } = require('../../utils/catalogue-rules');

test('samplePreviewHexes takes 27 evenly spaced shades of a large deck', () => {
  const hexes = Array.from({ length: 270 }, (_, index) => `#${String(index).padStart(6, '0')}`);
  const everyTenthHex = hexes.filter((_, index) => index % 10 === 0);

  assert.deepEqual(samplePreviewHexes(hexes), everyTenthHex);
});
