import { useRef } from 'react';
import { useIsOffline } from './useIsOffline';

/**
 * Returns the submit handler of a form's button and return key. It validates, then runs
 * `sendValues` once at a time. The caller shows a failure from its mutation's `error`.
 */
export function useFormSubmit(handleSubmit, sendValues) {
  const isOffline = useIsOffline();
  const isSubmitting = useRef(false);

  return async function submitForm() {
    if (isOffline || isSubmitting.current) return;
    isSubmitting.current = true;
    await Promise.allSettled([handleSubmit((values) => sendValues(values))()]);
    isSubmitting.current = false;
  };
}
