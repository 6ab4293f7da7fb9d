import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AddressForm from '../components/account/AddressForm';
import { useAddresses } from '../hooks/useAddresses';
import { setDeliveryAddress } from '../store/cartDraftSlice';

function getInitialAddress(addresses, addressId) {
  const blankAddress = {
    label: '',
    lines: '',
    city: '',
    postcode: '',
    isDefault: addresses?.length === 0,
  };
  return addresses?.find((address) => address.id === addressId) ?? blankAddress;
}

export default function AddressFormScreen({ route }) {
  const { addressId, isForCheckout } = route.params ?? {};
  const dispatch = useDispatch();
  const { data: addresses } = useAddresses();
  // Held in state, so a refetch of the list does not change the form.
  const [address] = useState(() => getInitialAddress(addresses, addressId));

  function handleSaved(savedAddress) {
    if (isForCheckout) dispatch(setDeliveryAddress(savedAddress.id));
  }

  return <AddressForm address={address} onSaved={handleSaved} />;
}
