import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatAddress } from '../../utils/format';
import AmountRow from '../AmountRow';
import Card from '../Card';
import CardSegment from '../CardSegment';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** What follows an order's lines: its totals, delivery address and note. */
export default function OrderFooter({ order }) {
  const { formatCurrency } = useFormatters();
  const address = order.addressSnapshot;
  return (
    <View style={styles.footer}>
      <CardSegment isLast style={styles.totals}>
        <AmountRow title="Subtotal" value={formatCurrency(order.subtotal)} />
        <AmountRow title="Tax" value={formatCurrency(order.tax)} />
        <AmountRow title="Total" value={formatCurrency(order.total)} variant="strong" />
      </CardSegment>
      <Card hasDividers>
        <ListRow
          leading={<Icon name="location-outline" />}
          title={address.label}
          subtitle={formatAddress(address)}
        />
        {Boolean(order.note) && (
          <ListRow
            leading={<Icon name="create-outline" />}
            title="Your note"
            subtitle={order.note}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  totals: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
