import { calculateRequiredMl, describeCoverage, validateQuantity } from './paintQuantity';

const LITRES = { unit: 'litres' };
const SQUARE_METRES = { unit: 'sqM', coatCount: 2, coverageSqMPerLitre: '12.00' };
const SQUARE_FEET = { ...SQUARE_METRES, unit: 'sqFt' };

describe('calculateRequiredMl', () => {
  test('multiplies the area by the coats and divides by the coverage', () => {
    expect(calculateRequiredMl('60', SQUARE_METRES)).toBe(10000);
  });

  test('rounds an estimate up to 0.1 L', () => {
    expect(calculateRequiredMl('60.01', SQUARE_METRES)).toBe(10100);
  });

  test.each([
    '1200',
    '1,200',
    ' 1 200 ',
    '1200.',
    '1,200.00',
    '1200 sq ft',
    '1200 Sq. Ft.',
    '1200ft²',
    '१२००',
  ])('reads "%s" as 1,200 square feet', (text) => {
    expect(calculateRequiredMl(text, SQUARE_FEET)).toBe(18600);
  });

  test.each([
    ['12.5', 12500],
    ['12,5', 12500],
    ['0,125', 125],
    ['.5', 500],
    ['20 L', 20000],
    ['1,20,000', 120000000],
  ])('reads "%s" litres as %i ml', (text, expectedMl) => {
    expect(calculateRequiredMl(text, LITRES)).toBe(expectedMl);
  });

  test.each(['', '0', '.', '-5', '1e3', '1.2.3', '1,2,3', 'ten', '40 m²'])(
    'returns null for "%s" square feet',
    (text) => {
      expect(calculateRequiredMl(text, SQUARE_FEET)).toBeNull();
    },
  );
});

describe('validateQuantity', () => {
  test('accepts 10,000 litres', () => {
    expect(validateQuantity('10000', LITRES)).toBe(true);
  });

  test('names the limit above 10,000 litres', () => {
    expect(validateQuantity('10000.1', LITRES)).toMatch(/more than 10,000 litres/);
  });
});

describe('describeCoverage', () => {
  test('converts the coverage to the chosen unit', () => {
    const product = { name: 'Interior Emulsion', coverageSqMPerLitre: '12.00' };

    expect(describeCoverage(product, 'sqFt')).toMatch(/about 129 sq ft/);
  });
});
