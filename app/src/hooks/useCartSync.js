import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectCartEdits } from '../store/cartDraftSlice';
import { useCartQuery } from './useCart';
import { useCartWriteQueue } from './useCartWriteQueue';
import { useIsOffline } from './useIsOffline';

// Longer than the interval between rapid taps, so that a burst of them makes one request.
const DEBOUNCE_MS = 400;

/** Returns `sendCartEdits()`. It never rejects, because the draft records a failure. */
export function useSendCartEdits() {
  const enqueueCartWrite = useCartWriteQueue();
  return () => enqueueCartWrite().catch(() => {});
}

/** Keeps the cart loaded, and sends the draft's edits: after a pause in editing, a start or a reconnection. */
export function useCartSync() {
  useCartQuery();
  const edits = useSelector(selectCartEdits);
  const isOffline = useIsOffline();
  const sendCartEdits = useSendCartEdits();
  const handleSyncDue = useEffectEvent(() => sendCartEdits());

  useEffect(() => {
    if (edits.length === 0 || isOffline) return undefined;
    const timer = setTimeout(() => handleSyncDue(), DEBOUNCE_MS);
    // Timers stop in the background, so leaving sends the edits at once. Returning retries them.
    const unsubscribeFocus = focusManager.subscribe(() => handleSyncDue());
    return () => {
      clearTimeout(timer);
      unsubscribeFocus();
    };
  }, [edits, isOffline]);
}
