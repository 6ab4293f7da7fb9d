import { useCallback, useState } from 'react';
import ChipGroup from '../components/ChipGroup';
import NoOrdersState from '../components/orders/NoOrdersState';
import OrderCard from '../components/orders/OrderCard';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SkeletonCards from '../components/SkeletonCards';
import TabHeader from '../components/TabHeader';
import Toolbar from '../components/Toolbar';
import { ORDER_STEPS } from '../constants/statuses';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useOrders } from '../hooks/useOrders';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

const STATUS_OPTIONS = [
  { value: null, title: 'All' },
  ...[...ORDER_STEPS, 'Cancelled'].map((status) => ({ value: status, title: status })),
];

export default function MyOrdersScreen({ navigation }) {
  const [status, setStatus] = useState(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const ordersQuery = useOrders({ status, search });
  useRefetchOnFocus(ordersQuery);
  const isFiltered = Boolean(status || search);
  const hasNoOrders = !isFiltered && ordersQuery.data?.length === 0;

  const renderOrder = useCallback(
    (order) => (
      <OrderCard
        order={order}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    ),
    [navigation],
  );

  function clearFilters() {
    setStatus(null);
    setSearchText('');
  }

  return (
    <Screen header={<TabHeader title="My Orders" />}>
      {!hasNoOrders && (
        <Toolbar>
          <SearchField
            placeholder="Number, product or shade"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </Toolbar>
      )}
      <QueryList
        scrollResetKey={`${status} ${search}`}
        query={ordersQuery}
        subject={isFiltered ? 'matching orders' : 'your orders'}
        skeleton={<SkeletonCards count={6} lineCount={3} />}
        renderItem={renderOrder}
        empty={<NoOrdersState status={status} search={search} onClearFilters={clearFilters} />}
      />
    </Screen>
  );
}
