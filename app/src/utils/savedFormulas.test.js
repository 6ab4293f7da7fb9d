import { searchSavedFormulas } from './savedFormulas';

const CAFE_FORMULA = {
  label: 'Café Rao, front hall',
  recipe: { shadeName: 'Sea Mist', shadeCode: 'CO-214', productName: 'Interior Emulsion' },
};
const UNLABELLED_FORMULA = {
  label: null,
  recipe: { shadeName: 'Turmeric', shadeCode: 'EC-074', productName: 'Gloss Enamel' },
};
const SAVED_FORMULAS = [CAFE_FORMULA, UNLABELLED_FORMULA];

describe('searchSavedFormulas', () => {
  test.each(['CAFE', 'rao hall', 'hall, rao', 'seamist', 'co 214', 'co214', 'rao emulsion'])(
    'finds a formula by "%s"',
    (searchText) => {
      expect(searchSavedFormulas(SAVED_FORMULAS, searchText)).toEqual([CAFE_FORMULA]);
    },
  );

  test('requires every word to match', () => {
    expect(searchSavedFormulas(SAVED_FORMULAS, 'rao turmeric')).toEqual([]);
  });

  test('returns every formula for blank text', () => {
    expect(searchSavedFormulas(SAVED_FORMULAS, '  ')).toEqual(SAVED_FORMULAS);
  });
});
