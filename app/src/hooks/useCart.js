import { createSelector } from '@reduxjs/toolkit';
import { notifyManager, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { MAX_CART_LINE_COUNT } from '../constants/limits';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { fetchCart } from '../services/api/cart';
import { CART_KEY } from '../services/cartCache';
import { editLine, selectCartEdits } from '../store/cartDraftSlice';
import { buildEditedCart, findLine } from '../utils/cartLines';

const LINE_LIMIT_MESSAGE = `A cart holds up to ${MAX_CART_LINE_COUNT} lines. Place this order or remove a line first.`;

const selectEditedCart = createSelector([(state, cart) => cart, selectCartEdits], buildEditedCart);

export function getEditedCart({ store, queryClient }) {
  return selectEditedCart(store.getState(), queryClient.getQueryData(CART_KEY));
}

/** The server's cart, without unsent edits. */
export function useCartQuery() {
  const { apiClient } = useServices();
  return useQuery({ queryKey: CART_KEY, queryFn: () => fetchCart(apiClient), staleTime: 0 });
}

/**
 * The cart with unsent edits applied. The caller re-renders only when the result of `selectValue`
 * changes, so that must be a primitive or a part of the cart.
 */
export function useCart(selectValue = (cart) => cart) {
  const services = useServices();
  const subscribeToCart = useCallback(
    (onChange) => {
      const unsubscribeFunctions = [
        services.store.subscribe(onChange),
        services.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [services],
  );
  return useSyncExternalStore(subscribeToCart, () => selectValue(getEditedCart(services)));
}

export function useCartLineCount() {
  return useCart((cart) => cart.items.length);
}

/** Returns `editCart({ line, quantity, insertIndex })`. It applies at once; `useCartSync` sends it. */
export function useEditCart() {
  const services = useServices();
  const showToast = useToast();

  return function editCart(edit) {
    const { items } = getEditedCart(services);
    if (items.length >= MAX_CART_LINE_COUNT && !findLine(items, edit.line)) {
      showToast(LINE_LIMIT_MESSAGE, { tone: 'info' });
    } else {
      services.store.dispatch(editLine(edit));
    }
  };
}
