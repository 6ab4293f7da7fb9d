import { filterBySearchTerms } from './searchText';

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

export function searchProducts(products, searchText) {
  return filterBySearchTerms(products, searchText, ({ name, baseName, category }) => [
    name,
    baseName,
    category,
  ]);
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
