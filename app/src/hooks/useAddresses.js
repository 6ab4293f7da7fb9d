import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  createAddress,
  deleteAddress,
  fetchAddresses,
  updateAddress,
} from '../services/api/addresses';

const ADDRESSES_KEY = ['addresses'];
const TEXT_FIELD_NAMES = ['label', 'lines', 'city', 'postcode'];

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

function findEqualAddress(savedAddresses, address) {
  return savedAddresses?.find((saved) =>
    TEXT_FIELD_NAMES.every((name) => saved[name] === address[name].trim().normalize()),
  );
}

/** Updates the address with `id`, or creates one without it. */
export function useSaveAddress() {
  const { apiClient, queryClient } = useServices();
  return useAddressMutation(({ id, ...address }) => {
    // An earlier attempt whose response was lost may have created it.
    const addressId = id ?? findEqualAddress(queryClient.getQueryData(ADDRESSES_KEY), address)?.id;
    return addressId
      ? updateAddress(apiClient, addressId, address)
      : createAddress(apiClient, address);
  });
}

export function useDeleteAddress() {
  const { apiClient } = useServices();
  return useAddressMutation((addressId) => deleteAddress(apiClient, addressId));
}
