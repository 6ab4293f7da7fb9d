import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { fetchCart } from '../services/api/cart';

export function useCartLineCount() {
  const { apiClient } = useServices();
  return (
    useQuery({ queryKey: ['cart'], queryFn: () => fetchCart(apiClient) }).data?.items.length ?? 0
  );
}
