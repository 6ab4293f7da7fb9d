import { createProduct } from '../../../dev/mock-server/fixtures';
import { listCategories, searchProducts } from './products';

describe('listCategories', () => {
  test("counts each category's products and keeps the catalogue's order", () => {
    const products = ['Wood', 'Primers', 'Primers'].map((category) => createProduct({ category }));

    expect(listCategories(products)).toMatchObject([
      { name: 'Wood', productCount: 1 },
      { name: 'Primers', productCount: 2 },
    ]);
  });

  test('takes the picture from the first product that has one', () => {
    const products = [null, '/a.png', '/b.png'].map((imageUrl) => createProduct({ imageUrl }));

    expect(listCategories(products)[0].imageUrl).toBe('/a.png');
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
