import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCart, useEditCart } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useWindowSize } from '../../hooks/useWindowSize';
import { findLine, formatLineLabel } from '../../utils/cartLines';
import { formatVolume } from '../../utils/format';
import { createUntintedLine } from '../../utils/products';
import AppText from '../AppText';
import LineStepper from '../cart/LineStepper';
import AddPackButton from './AddPackButton';

/** A pack size with its price, and an Add button that becomes a stepper. */
export default function PackRow({ product, packSize }) {
  const { formatCurrency } = useFormatters();
  const isOffline = useIsOffline();
  const { isNarrow } = useWindowSize();
  const editCart = useEditCart();
  const newLine = createUntintedLine(product, packSize);
  const cartLine = useCart((cart) => findLine(cart.items, newLine));

  return (
    <View style={styles.row}>
      <View accessible style={[styles.text, !isNarrow && styles.inlineText]}>
        <AppText variant="bodyStrong" style={styles.volume}>
          {formatVolume(packSize.volumeMl)}
        </AppText>
        <AppText isNumeric>{formatCurrency(packSize.basePrice)}</AppText>
      </View>
      {cartLine ? (
        <LineStepper line={cartLine} min={0} isDisabled={isOffline} />
      ) : (
        <AddPackButton
          label={`Add ${formatLineLabel(newLine)}`}
          isDisabled={isOffline}
          onPress={() => editCart({ line: newLine, quantity: 1 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  volume: { minWidth: 64 },
});
