import { StackActions } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { navigationRef } from '../navigation/navigationRef';
import { invalidateCart } from '../services/cartCache';
import { clearOrderedDraft } from '../store/cartDraftSlice';

/**
 * Returns `completeOrder({ order, isAlreadyPlaced })`, which ends the checkout and opens the order.
 * `isAlreadyPlaced` means that an earlier request placed it and the response was lost.
 */
export function useOrderCompletion() {
  const { store, queryClient } = useServices();
  const showToast = useToast();

  return function completeOrder({ order, isAlreadyPlaced }) {
    const isCartOpen = navigationRef.getCurrentRoute()?.name === 'Cart';
    const createAction = isCartOpen ? StackActions.replace : StackActions.push;
    navigationRef.dispatch(createAction('OrderDetail', { orderId: order.id }));
    store.dispatch(clearOrderedDraft());
    invalidateCart(queryClient);
    if (isAlreadyPlaced) showToast('Your order was already placed. Here it is.', { tone: 'info' });
    else showToast('Order placed');
  };
}
