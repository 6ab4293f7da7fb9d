import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { describeRedemptionLimit } from '../../utils/rewards';
import AmountRow from '../AmountRow';
import Card from '../Card';
import ListRow from '../ListRow';
import Stepper from '../Stepper';

export default function RedemptionQuantityCard({ offer, quantity, onQuantityChange }) {
  const { formatNumber } = useFormatters();
  const { gift, pointsBalance, limit } = offer;
  const isRedeemable = limit.maxQuantity > 0;

  return (
    <Card hasDividers>
      {isRedeemable && (
        <ListRow
          title="Quantity"
          subtitle={describeRedemptionLimit(limit)}
          trailing={
            <Stepper
              label="Quantity"
              value={quantity}
              max={limit.maxQuantity}
              onChange={onQuantityChange}
            />
          }
        />
      )}
      <View style={styles.balances}>
        <AmountRow title="Your balance" value={formatNumber(pointsBalance)} />
        {isRedeemable && (
          <AmountRow
            title="Balance after"
            value={formatNumber(pointsBalance - gift.pointsCost * quantity)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  balances: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
