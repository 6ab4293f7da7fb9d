import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches a query whenever its screen gains focus. A request in flight is reused. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
