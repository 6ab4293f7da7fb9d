import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCart } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import AmountRow from '../AmountRow';

export default function CartTotals() {
  const { subtotal, tax, total } = useCart();
  const { formatCurrency } = useFormatters();
  // With the keyboard open, the full footer would cover the quantity that is being typed.
  const isCompact = useKeyboardHeight() > 0;

  function getValueProps(amount) {
    if (amount === null) return { value: 'Pending', valueColor: 'textMuted' };
    return { value: formatCurrency(amount) };
  }

  return (
    <View style={styles.totals}>
      {!isCompact && <AmountRow title="Subtotal" {...getValueProps(subtotal)} />}
      {!isCompact && <AmountRow title="Tax" {...getValueProps(tax)} />}
      <AmountRow title="Total" variant="total" {...getValueProps(total)} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
});
