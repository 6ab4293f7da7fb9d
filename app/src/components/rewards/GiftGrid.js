import { useNavigation } from '@react-navigation/native';
import { useRefetchWithAccount } from '../../hooks/useRefetchWithAccount';
import { useGifts } from '../../hooks/useRewards';
import EmptyState from '../EmptyState';
import QueryList from '../QueryList';
import SkeletonCards from '../SkeletonCards';
import GiftCard from './GiftCard';

function renderGift(gift) {
  return <GiftCard gift={gift} />;
}

export default function GiftGrid() {
  const navigation = useNavigation();
  const giftsQuery = useGifts();
  const refetch = useRefetchWithAccount(giftsQuery);

  return (
    <QueryList
      query={giftsQuery}
      refetch={refetch}
      subject="the gifts"
      columnCount={2}
      renderItem={renderGift}
      skeleton={<SkeletonCards columnCount={2} pictureHeight={144} />}
      empty={
        <EmptyState
          icon="gift-outline"
          title="No gifts just now"
          message="Your points are safe. New gifts will appear here."
          actionTitle="Browse the Shop"
          onAction={() => navigation.popTo('Tabs', { screen: 'Shop' })}
        />
      }
    />
  );
}
