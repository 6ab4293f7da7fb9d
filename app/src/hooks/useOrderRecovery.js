import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { fetchOrders } from '../services/api/orders';
import { useCartQuery } from './useCart';
import { invalidateIdempotencyLookups, useIdempotencyRecovery } from './useIdempotentRequest';
import { useOrderCompletion } from './useOrderCompletion';
import { invalidateOrders } from './useOrders';

/** Opens an order that was placed although its response never arrived. */
export function useOrderRecovery() {
  const { apiClient, queryClient } = useServices();
  const completeOrder = useOrderCompletion();
  const cartVersion = useCartQuery().data?.version;

  // An order empties the cart, so a new version is the moment to repeat a lookup that found nothing.
  useEffect(() => {
    invalidateIdempotencyLookups(queryClient);
  }, [cartVersion, queryClient]);

  useIdempotencyRecovery({
    kind: 'order',
    fetchPage: (filter) => fetchOrders(apiClient, filter),
    onRecovered(order) {
      invalidateOrders(queryClient);
      completeOrder({ order, isAlreadyPlaced: true });
    },
  });
}
