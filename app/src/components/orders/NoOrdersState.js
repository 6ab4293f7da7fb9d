import { useNavigation } from '@react-navigation/native';
import EmptyState from '../EmptyState';

export default function NoOrdersState({ status, search, onClearFilters }) {
  const navigation = useNavigation();
  if (!status && !search) {
    return (
      <EmptyState
        title="No orders yet"
        message="Orders you place appear here, with every step to delivery."
        actionTitle="Browse the Shop"
        onAction={() => navigation.navigate('Shop')}
      />
    );
  }
  return (
    <EmptyState
      icon={search ? 'search-outline' : 'receipt-outline'}
      title={search ? 'No orders match' : `No ${status.toLowerCase()} orders`}
      message={search ? 'Try an order number, a product or a shade.' : 'Try another status.'}
      actionTitle="Show all orders"
      onAction={onClearFilters}
    />
  );
}
