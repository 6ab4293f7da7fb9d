import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { formatDayAndTime } from '../../utils/dates';
import AppText from '../AppText';
import Card from '../Card';
import StatusChip from '../StatusChip';
import Swatch from '../Swatch';

const SWATCH_SIZE = 28;

export default function OrderCard({ order, onPress }) {
  const { formatCount, formatCurrency } = useFormatters();
  const { isNarrow } = useWindowSize();
  const placedAt = formatDayAndTime(order.createdAt);
  const total = formatCurrency(order.total);

  return (
    <Card
      isPadded
      label={`${order.number}, ${order.status}, ${placedAt}, ${total}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <View>
          <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>{order.number}</AppText>
          <AppText variant="caption" color="textMuted">
            {placedAt}
          </AppText>
        </View>
        <StatusChip status={order.status} />
      </View>
      <View style={styles.row}>
        <View style={styles.contents}>
          {order.shadeHexes.map((hex) => (
            <Swatch key={hex} hex={hex} size={SWATCH_SIZE} radius={radii.tag} />
          ))}
          <AppText variant="caption" color="textMuted">
            {formatCount(order.lineCount, 'item')}
          </AppText>
        </View>
        <AppText variant="heading" isNumeric style={styles.total}>
          {total}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  contents: { minHeight: SWATCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  total: { marginLeft: 'auto' },
});
