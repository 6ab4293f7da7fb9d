import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { savePushToken } from '../services/api/account';
import { usePushPermission } from './usePushPermission';

const DEVICE_TOKEN_KEY = ['pushDeviceToken'];

/**
 * Stores the phone's token on the server once permission is granted, and again when the token
 * changes. Both steps are idempotent and run as queries, so a failed one is retried on reconnection
 * and on return to the foreground. Returns `{ isError, retry }`.
 */
export function usePushRegistration() {
  const { apiClient, pushService } = useServices();
  const queryClient = useQueryClient();
  const isGranted = usePushPermission() === 'granted';

  const tokenQuery = useQuery({
    queryKey: DEVICE_TOKEN_KEY,
    queryFn: () => pushService.register(),
    enabled: isGranted,
    // A refetch just after the permission was revoked would open the system's dialog.
    staleTime: Infinity,
  });
  useEffect(
    () => pushService.onToken((token) => queryClient.setQueryData(DEVICE_TOKEN_KEY, token)),
    [pushService, queryClient],
  );

  const token = tokenQuery.data;
  const saveQuery = useQuery({
    queryKey: ['savedPushToken', token],
    async queryFn() {
      await savePushToken(apiClient, { token, platform: pushService.platform });
      return token;
    },
    enabled: isGranted && Boolean(token),
    staleTime: Infinity,
  });

  const { isError, refetch } = token ? saveQuery : tokenQuery;
  return { isError, retry: () => refetch() };
}
