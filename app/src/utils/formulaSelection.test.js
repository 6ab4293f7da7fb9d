import { resolveSelection } from './formulaSelection';

const PRODUCTS = ['matt', 'silk'].map((name) => ({
  id: `${name}-id`,
  name,
  packSizes: [1000, 4000].map((volumeMl) => ({ id: `${name}-${volumeMl}`, volumeMl })),
}));

describe('resolveSelection', () => {
  test('prefers the requested ids to the last used name and volume', () => {
    const request = {
      productId: 'silk-id',
      packSizeId: 'silk-4000',
      productName: 'matt',
      volumeMl: 1000,
    };

    expect(resolveSelection(PRODUCTS, request).packSize.id).toBe('silk-4000');
  });

  test('matches the last used name and volume', () => {
    expect(resolveSelection(PRODUCTS, { productName: 'silk', volumeMl: 4000 }).packSize.id).toBe(
      'silk-4000',
    );
  });

  test('defaults to the first pack when the last used ones are not offered', () => {
    expect(resolveSelection(PRODUCTS, { productName: 'gloss', volumeMl: 500 })).toMatchObject({
      packSize: { id: 'matt-1000' },
      isSubstitute: false,
    });
  });

  test.each([{ productId: 'gloss-id' }, { productId: 'silk-id', packSizeId: 'silk-500' }])(
    'reports a substitute for %j',
    (request) => {
      expect(resolveSelection(PRODUCTS, request).isSubstitute).toBe(true);
    },
  );
});
