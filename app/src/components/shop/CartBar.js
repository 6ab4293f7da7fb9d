import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCart } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import AppText from '../AppText';
import Button from '../Button';

/** The footer of the Shop's screens. */
export default function CartBar() {
  const navigation = useNavigation();
  const { formatCount, formatCurrency } = useFormatters();
  const { isNarrow } = useWindowSize();
  const { items, subtotal } = useCart();
  const caption = `${formatCount(items.length, 'item')}, before tax`;

  return (
    <View style={styles.bar}>
      <View accessible aria-label={`${caption}, ${formatCurrency(subtotal)}`}>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.25}>
          {caption}
        </AppText>
        <AppText variant={isNarrow ? 'heading' : 'amount'} isNumeric>
          {formatCurrency(subtotal)}
        </AppText>
      </View>
      <Button
        title="View cart"
        endIcon="arrow-forward"
        onPress={() => navigation.navigate('Cart')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { marginLeft: 'auto' },
});
