import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

/** "₹1,900.00 each", after the struck-through `previousPrice` when that differs. */
export default function UnitPrice({ price, previousPrice = price }) {
  const { formatCurrency } = useFormatters();
  const priceText = `${formatCurrency(price)} each`;
  if (previousPrice === price) {
    return (
      <AppText variant="caption" color="textMuted">
        {priceText}
      </AppText>
    );
  }

  const previousText = formatCurrency(previousPrice);
  return (
    <AppText
      variant="captionStrong"
      color="accent"
      aria-label={`Was ${previousText}, now ${priceText}`}
    >
      <AppText variant="caption" color="textMuted" style={styles.previous}>
        {previousText}
      </AppText>{' '}
      {priceText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  previous: { textDecorationLine: 'line-through' },
});
