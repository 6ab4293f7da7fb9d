import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { fetchProductShades } from '../services/api/catalogue';

/** The shades that have a formula in the product. */
export function useProductShades(productId) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['productShades', productId],
    queryFn: () => fetchProductShades(apiClient, productId),
  });
}
