import { hasRecipeChanged } from './recipes';

const GREEN_LINE = { colorantCode: 'PG', mlPerLitre: '12.0000', mlPerPack: '12.00' };
const YELLOW_LINE = { colorantCode: 'YO', mlPerLitre: '3.0000', mlPerPack: '3.00' };
const RECIPE = { baseName: 'Pastel base', lines: [GREEN_LINE, YELLOW_LINE] };

describe('hasRecipeChanged', () => {
  test.each([
    ['another base', { baseName: 'Mid base' }],
    [
      'another amount per litre',
      { lines: [{ ...GREEN_LINE, mlPerLitre: '12.0001' }, YELLOW_LINE] },
    ],
    ['another colorant', { lines: [{ ...GREEN_LINE, colorantCode: 'PB' }, YELLOW_LINE] }],
    ['a removed colorant', { lines: [GREEN_LINE] }],
  ])('detects %s', (_, changes) => {
    expect(hasRecipeChanged(RECIPE, { ...RECIPE, ...changes })).toBe(true);
  });

  test.each([
    ['the order of the lines', [YELLOW_LINE, GREEN_LINE]],
    ['the amount per pack', [{ ...GREEN_LINE, mlPerPack: '48.00' }, YELLOW_LINE]],
  ])('ignores %s', (_, lines) => {
    expect(hasRecipeChanged(RECIPE, { ...RECIPE, lines })).toBe(false);
  });
});
