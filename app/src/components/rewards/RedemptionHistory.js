import { useCallback } from 'react';
import { useRefetchWithAccount } from '../../hooks/useRefetchWithAccount';
import { useRedemptions } from '../../hooks/useRewards';
import EmptyState from '../EmptyState';
import QueryList from '../QueryList';
import SkeletonCards from '../SkeletonCards';
import RedemptionCard from './RedemptionCard';

export default function RedemptionHistory({ highlightedId, onBrowseGifts }) {
  const redemptionsQuery = useRedemptions();
  const refetch = useRefetchWithAccount(redemptionsQuery);
  const renderRedemption = useCallback(
    (redemption) => (
      <RedemptionCard redemption={redemption} isHighlighted={redemption.id === highlightedId} />
    ),
    [highlightedId],
  );

  return (
    <QueryList
      query={redemptionsQuery}
      refetch={refetch}
      subject="your history"
      renderItem={renderRedemption}
      skeleton={<SkeletonCards thumbnailSize={52} />}
      empty={
        <EmptyState
          icon="gift-outline"
          title="Nothing redeemed yet"
          message="Gifts you redeem appear here, from request to dispatch."
          actionTitle="Choose a gift"
          onAction={onBrowseGifts}
        />
      }
    />
  );
}
