import { MAX_ADDRESS_COUNT } from '../../constants/limits';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAddress } from '../../utils/format';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Sheet from '../Sheet';

export default function AddressSheet({ addresses, selectedId, onSelect, onAdd, onClose }) {
  const isOffline = useIsOffline();

  function renderAddress(address) {
    const isSelected = address.id === selectedId;
    return (
      <ListRow
        key={address.id}
        role="radio"
        aria-checked={isSelected}
        title={address.label}
        subtitle={formatAddress(address)}
        value={address.isDefault && 'Default'}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'textDisabled'}
          />
        }
        onPress={() => onSelect(address.id)}
      />
    );
  }

  const addButton = addresses.length < MAX_ADDRESS_COUNT && (
    <Button
      title="Add an address"
      icon="add"
      variant="secondary"
      isDisabled={isOffline}
      onPress={onAdd}
    />
  );
  return (
    <Sheet title="Deliver to" footer={addButton} onClose={onClose}>
      <Card hasDividers role="radiogroup" aria-label="Delivery address">
        {addresses.map(renderAddress)}
      </Card>
    </Sheet>
  );
}
