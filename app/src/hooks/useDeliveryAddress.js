import { useSelector } from 'react-redux';
import { selectDeliveryAddressId } from '../store/cartDraftSlice';
import { useAddresses } from './useAddresses';

/** `address` is the one chosen for this order, or the default. It is undefined without addresses. */
export function useDeliveryAddress() {
  const addressesQuery = useAddresses();
  const addressId = useSelector(selectDeliveryAddressId);
  const addresses = addressesQuery.data ?? [];
  return { addressesQuery, address: addresses.find(({ id }) => id === addressId) ?? addresses[0] };
}
