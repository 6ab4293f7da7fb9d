const { describe, test } = require('node:test');
const { buildRecipe, compareRecipe } = require('../../utils/recipes');
const { assertFields } = require('../support/assertions');

const GREEN = { colorantCode: 'PG', colorantName: 'Phthalo green', mlPerLitre: '12.0000' };
const YELLOW = { colorantCode: 'YO', colorantName: 'Yellow oxide', mlPerLitre: '3.0000' };

function createItem({ lines = [GREEN, YELLOW], baseName = 'Pastel base' } = {}) {
  return { isAvailable: true, baseName, formula: { lines } };
}

describe('compareRecipe', () => {
  for (const [description, changes, isChanged] of [
    ['flags another amount', { lines: [GREEN, { ...YELLOW, mlPerLitre: '3.0001' }] }, true],
    ['flags a removed colorant', { lines: [GREEN] }, true],
    ['flags another base', { baseName: 'Mid base' }, true],
    ['ignores the order of the lines', { lines: [YELLOW, GREEN] }, false],
    ['ignores a renamed colorant', { lines: [GREEN, { ...YELLOW, colorantName: 'Ochre' }] }, false],
  ]) {
    test(description, () => {
      assertFields(compareRecipe(buildRecipe(createItem()), createItem(changes)), { isChanged });
    });
  }
});
