import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOffline } from '../../hooks/useIsOffline';
import { setDeliveryAddress } from '../../store/cartDraftSlice';
import { formatAddress } from '../../utils/format';
import Icon from '../Icon';
import ListRow from '../ListRow';
import TextButton from '../TextButton';
import AddressSheet from './AddressSheet';

/** The order's delivery `address`, which is undefined when the account has none. */
export default function AddressRow({ address, addresses, isDisabled, onAdd }) {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const icon = <Icon name="location-outline" size={22} />;

  function handleSelect(addressId) {
    setIsSheetOpen(false);
    dispatch(setDeliveryAddress(addressId));
  }

  function handleAdd() {
    setIsSheetOpen(false);
    onAdd();
  }

  if (!address) {
    return (
      <ListRow
        leading={icon}
        title="No address yet"
        subtitle="Add one to place this order."
        trailing={
          <TextButton title="Add" label="Add an address" isDisabled={isOffline} onPress={onAdd} />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        leading={icon}
        title={address.label}
        subtitle={formatAddress(address)}
        trailing={
          <TextButton
            title="Change"
            label="Change address"
            isDisabled={isDisabled}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <AddressSheet
          addresses={addresses}
          selectedId={address.id}
          onSelect={handleSelect}
          onAdd={handleAdd}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
