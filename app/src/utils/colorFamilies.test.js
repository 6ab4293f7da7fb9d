import { filterByColorFamily, listColorFamilies } from './colorFamilies';

function listFamilyTitles(hexes) {
  return listColorFamilies(hexes.map((hex) => ({ hex }))).map(({ title }) => title);
}

describe('listColorFamilies', () => {
  test.each([
    ['pure red', '#FF0000', 'Reds'],
    ['brick', '#9C3B32', 'Reds'],
    ['pink', '#FFC0CB', 'Pinks'],
    ['orange', '#FFA500', 'Oranges'],
    ['pure yellow', '#FFFF00', 'Yellows'],
    ['turmeric', '#DDA93F', 'Yellows'],
    ['olive', '#808000', 'Greens'],
    ['pale sea green', '#A9C7BF', 'Greens'],
    ['pure blue', '#0000FF', 'Blues'],
    ['lilac', '#A893BF', 'Purples'],
    ['plum', '#6E3557', 'Purples'],
    ['chocolate', '#6B4423', 'Browns'],
    ['beige', '#D8CFBE', 'Neutrals'],
    ['grey', '#808080', 'Neutrals'],
    ['black', '#000000', 'Neutrals'],
    ['ivory', '#FBF6E6', 'Whites'],
    ['pure white', '#FFFFFF', 'Whites'],
  ])('classifies %s (%s) under %s', (name, hex, expectedTitle) => {
    expect(listFamilyTitles([hex])).toEqual([expectedTitle]);
  });

  test('lists each family once, in spectrum order', () => {
    expect(listFamilyTitles(['#0000FF', '#FF0000', '#34486B'])).toEqual(['Reds', 'Blues']);
  });
});

describe('filterByColorFamily', () => {
  const shades = [{ hex: '#0000FF' }, { hex: '#FF0000' }, { hex: '#34486B' }];

  test("keeps the family's shades in order", () => {
    expect(filterByColorFamily(shades, 'blue')).toEqual([{ hex: '#0000FF' }, { hex: '#34486B' }]);
  });

  test('returns the same array without a family', () => {
    expect(filterByColorFamily(shades, null)).toBe(shades);
  });
});
