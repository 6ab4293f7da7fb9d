import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { addItemsToCart } from '../services/cartWrites';
import { useCartWriteQueue } from './useCartWriteQueue';

/** A mutation of `[{ packSizeId, shadeId, quantity }]` that adds to the server's quantities. */
export function useAddToCart() {
  const services = useServices();
  const enqueueCartWrite = useCartWriteQueue();
  return useMutation({
    mutationFn: (items) => enqueueCartWrite(() => addItemsToCart(services, items)),
  });
}
