import { fetchCart } from './api/cart';

export const CART_KEY = ['cart'];

/** Stores a cart from the server, unless the cache already has a later version. */
export async function storeCart(queryClient, cart) {
  // A refetch in flight may have read the cart before this version.
  await queryClient.cancelQueries({ queryKey: CART_KEY });
  queryClient.setQueryData(CART_KEY, (cachedCart) =>
    cachedCart?.version > cart.version ? cachedCart : cart,
  );
}

export function invalidateCart(queryClient) {
  return queryClient.invalidateQueries({ queryKey: CART_KEY });
}

/** Fails while offline. A query's refetch would pause instead, and block the write queue. */
export async function reloadCart({ apiClient, queryClient }) {
  const cart = await fetchCart(apiClient);
  await storeCart(queryClient, cart);
  return cart;
}

export async function loadCart(services) {
  return services.queryClient.getQueryData(CART_KEY) ?? reloadCart(services);
}
