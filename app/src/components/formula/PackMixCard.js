import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPreferences } from '../../store/preferencesSlice';
import { formatVolume, joinDetails } from '../../utils/format';
import AmountRow from '../AmountRow';
import AppText from '../AppText';
import Card from '../Card';
import Divider from '../Divider';
import Icon from '../Icon';
import SectionLabel from '../SectionLabel';

/** The calculator's answer. Without `mix` it shows `hint` at about the same height. */
export default function PackMixCard({ requiredMl, mix, hint }) {
  const { formatCurrency } = useFormatters();
  const { arePricesHidden } = useSelector(selectPreferences);

  if (!mix) {
    return (
      <Card isPadded style={styles.empty}>
        <Icon name="color-fill-outline" size={32} color="textMuted" />
        <AppText variant="caption" color="textMuted" align="center" style={styles.hint}>
          {hint}
        </AppText>
      </Card>
    );
  }

  const spareMl = mix.volumeMl - requiredMl;
  return (
    <Card>
      <View style={styles.requirement}>
        <AmountRow
          title="Paint needed"
          value={formatVolume(requiredMl)}
          valueColor="primary"
          variant="total"
        />
      </View>
      <View style={styles.mix}>
        <SectionLabel title="Cheapest mix">
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              formatVolume(mix.volumeMl),
              spareMl > 0 && `${formatVolume(spareMl)} spare`,
            )}
          </AppText>
        </SectionLabel>
        {mix.lines.map(({ packSizeId, volumeMl, quantity, lineTotal }) => (
          <View key={packSizeId} accessible style={styles.line}>
            <AppText variant="heading">{`${quantity} × ${formatVolume(volumeMl)}`}</AppText>
            {!arePricesHidden && <AppText isNumeric>{formatCurrency(lineTotal)}</AppText>}
          </View>
        ))}
        {!arePricesHidden && (
          <>
            <Divider />
            <AmountRow
              title="Total before tax"
              value={formatCurrency(mix.total)}
              variant="strong"
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: {
    minHeight: 172,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
  hint: { maxWidth: 220 },
  requirement: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.primarySoft,
  },
  mix: { gap: spacing.sm, padding: spacing.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
