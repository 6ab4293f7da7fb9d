/**
 * Picks the product and pack size with the requested ids, else those with the requested name and
 * volume, else the first. `isSubstitute` is true when a requested id is no longer offered.
 */
export function resolveSelection(products, { productId, packSizeId, productName, volumeMl }) {
  const product =
    products.find(({ id }) => id === productId) ??
    products.find(({ name }) => name === productName) ??
    products[0];
  const packSizes = product?.packSizes ?? [];
  const packSize =
    packSizes.find(({ id }) => id === packSizeId) ??
    packSizes.find((candidate) => candidate.volumeMl === volumeMl) ??
    packSizes[0];
  const isSubstitute = Boolean(
    (productId && productId !== product?.id) || (packSizeId && packSizeId !== packSize?.id),
  );
  return { product, packSize, isSubstitute };
}
