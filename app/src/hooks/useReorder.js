import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { addOrderToCart } from '../services/api/orders';
import { invalidateCart, storeCart } from '../services/cartCache';
import { createUnknownOutcomeError } from '../services/cartWrites';
import { isRejection } from '../utils/errors';
import { useCartWriteQueue } from './useCartWriteQueue';

/** A mutation of an order id that adds its lines to the cart. The result is `{ cart, skippedLines }`. */
export function useReorder() {
  const { apiClient, queryClient } = useServices();
  const enqueueCartWrite = useCartWriteQueue();

  async function addOrderLines(orderId) {
    try {
      const result = await addOrderToCart(apiClient, orderId);
      await storeCart(queryClient, result.cart);
      return result;
    } catch (error) {
      if (isRejection(error)) throw error;
      invalidateCart(queryClient);
      throw createUnknownOutcomeError(error);
    }
  }

  return useMutation({ mutationFn: (orderId) => enqueueCartWrite(() => addOrderLines(orderId)) });
}
