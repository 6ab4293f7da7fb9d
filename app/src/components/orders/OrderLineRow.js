import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatItemDetails, formatItemTitle } from '../../utils/format';
import AppText from '../AppText';
import ItemThumbnail from '../ItemThumbnail';

export default function OrderLineRow({ line }) {
  const { formatCurrency } = useFormatters();
  const details = formatItemDetails(line);
  return (
    <View accessible style={styles.row}>
      <ItemThumbnail shadeHex={line.shadeHex} imageUrl={line.imageUrl} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{formatItemTitle(line)}</AppText>
        {details !== '' && (
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
        )}
        <View style={styles.amounts}>
          <AppText
            variant="caption"
            color="textMuted"
          >{`${line.quantity} × ${formatCurrency(line.unitPrice)}`}</AppText>
          <AppText variant="bodyStrong" isNumeric style={styles.lineTotal}>
            {formatCurrency(line.lineTotal)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  lineTotal: { marginLeft: 'auto' },
});
