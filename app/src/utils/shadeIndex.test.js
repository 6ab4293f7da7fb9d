import { createShadeIndex } from './shadeIndex';

function createShades(count) {
  return Array.from({ length: count }, (_, index) => ({ code: `CO-${index}` }));
}

describe('createShadeIndex', () => {
  test('completes a partly built index in the order of the shades', () => {
    const shades = createShades(1000);
    const codeIndex = createShadeIndex((shade) => shade.code);
    codeIndex.addBatch(shades);

    expect(codeIndex.getEntries(shades)).toEqual(shades.map((shade) => shade.code));
  });

  test('computes each entry once', () => {
    const shades = createShades(1000);
    const computeEntry = jest.fn();
    const shadeIndex = createShadeIndex(computeEntry);

    shadeIndex.getEntries(shades);
    shadeIndex.getEntries(shades);

    expect(computeEntry).toHaveBeenCalledTimes(1000);
  });

  test('keeps separate entries for each array', () => {
    const codeIndex = createShadeIndex((shade) => shade.code);
    codeIndex.getEntries([{ code: 'CO-1' }]);

    expect(codeIndex.getEntries([{ code: 'EC-9' }])).toEqual(['EC-9']);
  });
});
