import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { fetchProducts } from '../services/api/products';

const PRODUCTS_KEY = ['products'];

/** Every active product, with its pack sizes. */
export function useProducts() {
  const { apiClient } = useServices();
  return useQuery({ queryKey: PRODUCTS_KEY, queryFn: () => fetchProducts(apiClient) });
}

export function invalidateProducts(queryClient) {
  return queryClient.invalidateQueries({ queryKey: PRODUCTS_KEY });
}
