import { normalizeSearchText } from './searchText';

/** Prefers a tintable product, then the one with the most pack sizes. */
function findCoverImageUrl(products) {
  const [coverProduct] = products
    .filter((product) => product.imageUrl)
    .sort(
      (first, second) =>
        second.tintable - first.tintable || second.packSizes.length - first.packSizes.length,
    );
  return coverProduct?.imageUrl ?? null;
}

export function filterByCategory(products, categoryName) {
  return products.filter((product) => product.category === categoryName);
}

/** Returns `{ name, productCount, imageUrl }` for each category, the largest first. */
export function listCategories(products) {
  const names = [...new Set(products.map((product) => product.category))].sort();
  return names
    .map((name) => {
      const categoryProducts = filterByCategory(products, name);
      const imageUrl = findCoverImageUrl(categoryProducts);
      return { name, productCount: categoryProducts.length, imageUrl };
    })
    .sort((first, second) => second.productCount - first.productCount);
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
