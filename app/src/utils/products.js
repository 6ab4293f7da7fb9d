import { normalizeSearchText } from './searchText';

export function filterByCategory(products, categoryName) {
  return products.filter((product) => product.category === categoryName);
}

/** Returns `{ name, productCount, imageUrl }` for each category, in the order of `products`. */
export function listCategories(products) {
  const names = [...new Set(products.map((product) => product.category))];
  return names.map((name) => {
    const categoryProducts = filterByCategory(products, name);
    const imageUrl = categoryProducts.find((product) => product.imageUrl)?.imageUrl;
    return { name, productCount: categoryProducts.length, imageUrl };
  });
}

/** Each word must occur in the name, the base or the category, in any order. */
export function searchProducts(products, searchText) {
  const words = searchText.split(/[\s,]+/).map(normalizeSearchText);
  return products.filter(({ name, baseName, category }) => {
    const searchKey = normalizeSearchText([name, baseName, category].join(','));
    return words.every((word) => searchKey.includes(word));
  });
}

/** The cart line of an untinted pack that is not in the cart yet. */
export function createUntintedLine(product, packSize) {
  return {
    packSizeId: packSize.id,
    shadeId: null,
    productName: product.name,
    baseName: product.baseName,
    imageUrl: product.imageUrl,
    volumeMl: packSize.volumeMl,
    unitPrice: packSize.basePrice,
    taxRate: packSize.taxRate,
    isAvailable: true,
    quantity: 0,
  };
}
