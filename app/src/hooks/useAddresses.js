import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  createAddress,
  deleteAddress,
  fetchAddresses,
  updateAddress,
} from '../services/api/addresses';

const ADDRESSES_KEY = ['addresses'];

/** The default address comes first. */
export function useAddresses() {
  const { apiClient } = useServices();
  return useQuery({ queryKey: ADDRESSES_KEY, queryFn: () => fetchAddresses(apiClient) });
}

function useAddressMutation(mutationFn) {
  const queryClient = useQueryClient();
  // Any change can move the default, and a request without a response may have succeeded.
  const onSettled = () => queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
  return useMutation({ mutationFn, onSettled });
}

/** Updates the address with `id`, or creates one without it. */
export function useSaveAddress() {
  const { apiClient } = useServices();
  return useAddressMutation(({ id, ...address }) =>
    id ? updateAddress(apiClient, id, address) : createAddress(apiClient, address),
  );
}

export function useDeleteAddress() {
  const { apiClient } = useServices();
  return useAddressMutation((addressId) => deleteAddress(apiClient, addressId));
}
