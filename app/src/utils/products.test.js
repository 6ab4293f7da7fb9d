import { createProduct } from '../../../dev/mock-server/fixtures';
import { listCategories, searchProducts } from './products';

describe('listCategories', () => {
  test('orders categories by product count, then by name', () => {
    const products = ['Wood', 'Primers', 'Enamels', 'Primers'].map((category) =>
      createProduct({ category }),
    );

    expect(listCategories(products)).toMatchObject([
      { name: 'Primers', productCount: 2 },
      { name: 'Enamels', productCount: 1 },
      { name: 'Wood', productCount: 1 },
    ]);
  });

  test('takes the picture from a tintable product that has one', () => {
    const products = [
      createProduct({ imageUrl: '/ready-mixed.png' }),
      createProduct({ tintable: true, imageUrl: null }),
      createProduct({ tintable: true, imageUrl: '/tintable.png' }),
    ];

    expect(listCategories(products)[0].imageUrl).toBe('/tintable.png');
  });
});

describe('searchProducts', () => {
  const silk = createProduct({
    name: 'Silk Émulsion',
    baseName: 'Deep base',
    category: 'Interior',
  });
  const primer = createProduct({ name: 'Anti-Rust Coat', category: 'Primers' });

  test.each([
    ['SILK emulsion', [silk]],
    ['  deep,  silk ', [silk]],
    ['antirust', [primer]],
    ['anti rust', [primer]],
    ['primer', [primer]],
    ['silk primer', []],
    ['null', []],
  ])('matches "%s"', (searchText, expectedProducts) => {
    expect(searchProducts([silk, primer], searchText)).toEqual(expectedProducts);
  });
});
