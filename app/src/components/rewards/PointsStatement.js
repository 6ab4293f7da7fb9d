import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefetchWithAccount } from '../../hooks/useRefetchWithAccount';
import { usePointTransactions } from '../../hooks/useRewards';
import { getEarningRatio } from '../../utils/rewards';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import EmptyState from '../EmptyState';
import QueryList from '../QueryList';
import SkeletonCards from '../SkeletonCards';
import PointTransactionRow from './PointTransactionRow';

export default function PointsStatement() {
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const { formatCount, formatCurrency } = useFormatters();
  const transactionsQuery = usePointTransactions();
  const refetch = useRefetchWithAccount(transactionsQuery);
  const { points, amount } = getEarningRatio(account?.company.pointsEarnRate ?? '0');

  const rowCount = transactionsQuery.data?.length;
  const renderTransaction = useCallback(
    (transaction, index) => (
      <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
        <PointTransactionRow transaction={transaction} />
      </CardSegment>
    ),
    [rowCount],
  );

  return (
    <QueryList
      query={transactionsQuery}
      refetch={refetch}
      subject="your statement"
      gap={0}
      renderItem={renderTransaction}
      skeleton={<SkeletonCards count={6} thumbnailSize={34} />}
      header={
        points > 0 && (
          <AppText variant="caption" color="textMuted">
            Delivered orders earn {formatCount(points, 'point')} for every {formatCurrency(amount)}{' '}
            before tax.
          </AppText>
        )
      }
      empty={
        <EmptyState
          icon="star-outline"
          tone="accent"
          title="No points activity yet"
          message="Every point that you earn or spend is listed here."
          actionTitle="Browse the Shop"
          onAction={() => navigation.popTo('Tabs', { screen: 'Shop' })}
        />
      }
    />
  );
}
