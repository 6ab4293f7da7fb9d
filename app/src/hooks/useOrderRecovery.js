import { useServices } from '../context/ServicesContext';
import { fetchOrders } from '../services/api/orders';
import { useCartQuery } from './useCart';
import { useIdempotencyRecovery } from './useIdempotentRequest';
import { useOrderCompletion } from './useOrderCompletion';
import { invalidateOrders } from './useOrders';

/** Opens an order that was placed although its response never arrived. */
export function useOrderRecovery() {
  const { apiClient, queryClient } = useServices();
  const completeOrder = useOrderCompletion();
  const cartVersion = useCartQuery().data?.version;

  useIdempotencyRecovery({
    kind: 'order',
    affectedValue: cartVersion,
    fetchPage: (filter) => fetchOrders(apiClient, filter),
    onRecovered(order) {
      invalidateOrders(queryClient);
      completeOrder({ order, isAlreadyPlaced: true });
    },
  });
}
