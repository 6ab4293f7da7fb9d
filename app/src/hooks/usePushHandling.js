import { useNavigation } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { selectSignOutReason } from '../store/sessionSlice';
import { getPushRoute } from '../utils/pushRoutes';
import { invalidateAccount } from './useAccount';
import { invalidateAnnouncements } from './useAnnouncements';
import { invalidateOrders } from './useOrders';
import { usePushRegistration } from './usePushRegistration';
import { invalidateRewards } from './useRewards';

const DEFAULT_TITLES = { order: 'An order has been updated', announcement: "There's a new update" };

// The tap that found the session expired, by store. Sign-out clears the store's own state.
const interruptedTaps = new WeakMap();

/** Pushes can be dropped or reordered, so their data is refetched and never read from a payload. */
function invalidatePushedData(queryClient, types) {
  if (types.includes('announcement')) invalidateAnnouncements(queryClient);
  if (types.includes('order')) {
    invalidateOrders(queryClient);
    // A delivery earns points.
    invalidateRewards(queryClient);
  }
  return invalidateAccount(queryClient);
}

/**
 * Registers the phone, and responds to pushes and taps. It runs inside the signed-in navigator, so
 * the push service holds an earlier tap until its screen can be opened.
 */
export function usePushHandling() {
  const { pushService } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useStore();
  const showToast = useToast();
  usePushRegistration();

  function openRoute({ name, params }) {
    const currentRoute = navigation.getState().routes.at(-1);
    if (currentRoute.name === name && shallowEqual(currentRoute.params, params)) return;
    // `navigate` would reuse another order's screen, together with its open dialog.
    navigation.push(name, params);
  }

  const handleReceive = useEffectEvent((notification) => {
    const route = getPushRoute(notification);
    if (!route) return;
    invalidatePushedData(queryClient, [notification.type]);
    showToast(notification.title || DEFAULT_TITLES[notification.type], {
      tone: 'info',
      action: { title: 'View', onPress: () => openRoute(route) },
    });
  });

  const handleOpen = useEffectEvent(async (notification) => {
    const route = getPushRoute(notification);
    if (!route) return;
    openRoute(route);
    await invalidatePushedData(queryClient, [notification.type]);
    if (selectSignOutReason(store.getState()) === 'expired') {
      interruptedTaps.set(store, notification);
    }
  });

  useEffect(() => {
    const interruptedTap = interruptedTaps.get(store);
    interruptedTaps.delete(store);
    if (interruptedTap) handleOpen(interruptedTap);
  }, [store]);

  useEffect(() => {
    const unsubscribeFunctions = [
      pushService.onReceive((notification) => handleReceive(notification)),
      pushService.onOpen((notification) => handleOpen(notification)),
      // The system does not report the pushes that arrived while the app was in the background.
      focusManager.subscribe((isFocused) => {
        if (isFocused) invalidatePushedData(queryClient, ['order', 'announcement']);
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [pushService, queryClient]);
}
