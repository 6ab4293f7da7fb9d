import { useCartQuery } from './useCart';
import { useProducts } from './useProducts';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** The products query for a Shop screen. Focus refreshes the prices and the steppers' quantities. */
export function useShopProducts() {
  const productsQuery = useProducts();
  useRefetchOnFocus(productsQuery);
  useRefetchOnFocus(useCartQuery());
  return productsQuery;
}
