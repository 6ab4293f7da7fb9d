import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** The distance from the bottom of the window at which a toast clears the screen's pinned bars. */
export const ToastOffsetContext = createContext(0);

/**
 * Returns `showToast(message, { tone, action })`. `tone` is "success" (the default), "info" or
 * "error", and `action` is `{ title, onPress }`.
 */
export function useToast() {
  return useContext(ToastContext).showToast;
}
