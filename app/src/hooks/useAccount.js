import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { fetchAccount, updateAccount } from '../services/api/account';
import { getRetryInterval } from '../services/queryClient';

const ACCOUNT_KEY = ['account'];

export function useAccount(options) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => fetchAccount(apiClient),
    refetchInterval: getRetryInterval,
    ...options,
  });
}

export function useUpdateAccount() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateAccount(apiClient, changes),
    // One at a time, so an earlier response cannot overwrite a later one.
    scope: { id: 'account' },
    async onSuccess(account) {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      queryClient.setQueryData(ACCOUNT_KEY, account);
    },
  });
}

export function invalidateAccount(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
}
