import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDay } from '../../utils/dates';
import { formatGiftQuantity } from '../../utils/rewards';
import AppText from '../AppText';
import Card from '../Card';
import RemoteImage from '../RemoteImage';
import StatusChip from '../StatusChip';

export default function RedemptionCard({ redemption, isHighlighted }) {
  const { formatCount, formatNumber } = useFormatters();
  const { giftImageUrl, pointsSpent, status, statusNote, createdAt } = redemption;
  const pointsText =
    status === 'Rejected'
      ? `${formatNumber(pointsSpent)} refunded`
      : formatCount(pointsSpent, 'point');

  return (
    <Card accessible style={[styles.card, isHighlighted && styles.highlighted]}>
      <View style={styles.row}>
        <RemoteImage url={giftImageUrl} placeholderIcon="gift-outline" style={styles.image} />
        <View style={styles.details}>
          <AppText variant="bodyStrong">{formatGiftQuantity(redemption)}</AppText>
          <View style={styles.statusRow}>
            <View>
              <AppText variant="captionStrong" color="accent">
                {pointsText}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {formatDay(createdAt)}
              </AppText>
            </View>
            <StatusChip status={status} />
          </View>
        </View>
      </View>
      {Boolean(statusNote) && (
        <View style={styles.note}>
          <AppText variant="caption">{statusNote}</AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  highlighted: { borderColor: colors.primary },
  row: { flexDirection: 'row', gap: spacing.md },
  image: { width: 60, height: 60, borderRadius: radii.input },
  details: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.background,
  },
});
