import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { navigationRef } from '../navigation/navigationRef';
import { placeOrder } from '../services/api/orders';
import { invalidateCart, loadCart, storeCart } from '../services/cartCache';
import { selectOrderNote } from '../store/cartDraftSlice';
import { areLinesEqual, countUnavailableLines } from '../utils/cartLines';
import { ApiError, isRejection } from '../utils/errors';
import { getEditedCart, useCart } from './useCart';
import { useCartWriteQueue } from './useCartWriteQueue';
import { useDeliveryAddress } from './useDeliveryAddress';
import { useIdempotentMutation } from './useIdempotentRequest';
import { useIsOffline } from './useIsOffline';
import { useOrderCompletion } from './useOrderCompletion';
import { storeOrder } from './useOrders';

const CHECKOUT_KEY = ['checkout'];
const CONFLICT = 409;
const EMPTY_CART = { items: [], subtotal: '0.00', tax: '0.00', total: '0.00' };
const DOUBLE_TAP_INTERVAL_MS = 600;

function assertCartReviewed(cart, reviewedCart) {
  if (areLinesEqual(cart.items, reviewedCart.items)) return;
  throw new ApiError(`Cart version ${cart.version} differs from the cart that was on screen`, {
    status: CONFLICT,
    body: { code: 'cart_changed' },
  });
}

/** `reviewedCart` is the cart that was on screen at the last call of `submitOrder`. */
export function useCheckout() {
  const services = useServices();
  const { apiClient, queryClient, store } = services;
  const navigation = useNavigation();
  const showToast = useToast();
  const enqueueCartWrite = useCartWriteQueue();
  const completeOrder = useOrderCompletion();
  const { address, addressesQuery } = useDeliveryAddress();
  const isOffline = useIsOffline();
  const hasUnavailableLine = useCart(countUnavailableLines) > 0;
  // Not the mutation's own state, which is lost if the user leaves the cart and returns.
  const isSubmitting = useIsMutating({ mutationKey: CHECKOUT_KEY }) > 0;

  const orderMutation = useIdempotentMutation({
    kind: 'order',
    sendRequest: (key, checkout) => placeOrder(apiClient, key, checkout),
    async onSuccess({ data: order, isAlreadyPlaced }, { cartVersion }) {
      // The version is out of date on purpose: a write before the refetch gets `cart_changed`.
      if (!isAlreadyPlaced) await storeCart(queryClient, { ...EMPTY_CART, version: cartVersion });
      storeOrder(queryClient, order);
      completeOrder({ order, isAlreadyPlaced });
    },
    async onError(error) {
      if (error.status === CONFLICT && error.data) {
        await storeCart(queryClient, error.data);
      } else if (isRejection(error)) {
        invalidateCart(queryClient);
        addressesQuery.refetch();
      }
    },
  });

  const checkoutMutation = useMutation({
    mutationKey: CHECKOUT_KEY,
    mutationFn: ({ reviewedCart, ...delivery }) =>
      enqueueCartWrite(async () => {
        const cart = await loadCart(services);
        assertCartReviewed(cart, reviewedCart);
        await orderMutation.mutateAsync({ cartVersion: cart.version, ...delivery });
      }),
    async onError(error) {
      if (!navigation.isFocused() && getEditedCart(services).items.length > 0) {
        const action = { title: 'View cart', onPress: () => navigationRef.navigate('Cart') };
        showToast("We couldn't finish your order", { tone: 'error', action });
      }
      // Stay pending, so that the second half of a double tap cannot accept the new total.
      if (error.status === CONFLICT) {
        await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
      }
    },
  });

  /** Never rejects: the failure is in `error`. */
  function submitOrder() {
    const reviewedCart = getEditedCart(services);
    const note = selectOrderNote(store.getState()) || null;
    return checkoutMutation
      .mutateAsync({ reviewedCart, addressId: address.id, note })
      .catch(() => {});
  }

  return {
    submitOrder,
    isSubmitting,
    canSubmit: !isOffline && !hasUnavailableLine && address !== undefined,
    needsAddress: addressesQuery.data?.length === 0,
    error: checkoutMutation.error,
    reviewedCart: checkoutMutation.variables?.reviewedCart,
  };
}
