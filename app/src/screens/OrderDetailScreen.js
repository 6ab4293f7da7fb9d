import CardSegment from '../components/CardSegment';
import List from '../components/List';
import PushPrompt from '../components/notifications/PushPrompt';
import OrderActions from '../components/orders/OrderActions';
import OrderFooter from '../components/orders/OrderFooter';
import OrderLineRow from '../components/orders/OrderLineRow';
import ShareOrderButton from '../components/orders/ShareOrderButton';
import TimelineCard from '../components/orders/TimelineCard';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import { useOrder } from '../hooks/useOrders';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

const SKELETON = (
  <>
    <SkeletonCards count={1} lineCount={8} />
    <SkeletonCards count={3} thumbnailSize={44} />
  </>
);

function renderLine(line, index) {
  return (
    <CardSegment isFirst={index === 0}>
      <OrderLineRow line={line} />
    </CardSegment>
  );
}

export default function OrderDetailScreen({ route }) {
  const orderQuery = useOrder(route.params.orderId);
  useRefetchOnFocus(orderQuery);
  const order = orderQuery.data;

  return (
    <Screen
      header={
        <StackHeader title={order?.number ?? 'Order'}>
          {order && <ShareOrderButton order={order} />}
        </StackHeader>
      }
      footer={order && <OrderActions key={order.id} order={order} />}
    >
      <QueryContent query={orderQuery} subject="this order" skeleton={SKELETON}>
        {({ lines }) => (
          <List
            items={lines}
            renderItem={renderLine}
            gap={0}
            header={
              <>
                <TimelineCard order={order} />
                <PushPrompt />
              </>
            }
            footer={<OrderFooter order={order} />}
            refetch={orderQuery.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
