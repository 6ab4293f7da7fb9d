import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../utils/errors';
import { useIsOffline } from './useIsOffline';

/** Returns a pull-to-refresh control. `refetch` resolves with a query result. */
export function useRefreshControl(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();
  const showToast = useToast();
  if (!refetch) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) showToast(getErrorMessage(error), { tone: 'error' });
  }

  return (
    <RefreshControl
      // Offline, the refetch stays paused until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
