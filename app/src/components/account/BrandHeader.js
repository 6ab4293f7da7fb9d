import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Logo from '../Logo';

export default function BrandHeader({ isCompact }) {
  return (
    <View style={[styles.brand, isCompact && styles.compact]}>
      <Logo width={isCompact ? 84 : 220} />
      <AppText
        variant={isCompact ? 'display' : 'hero'}
        color="primary"
        role="heading"
        maxFontSizeMultiplier={1.25}
      >
        Tintwell
      </AppText>
      {!isCompact && (
        <AppText color="textMuted" align="center">
          Formulas, stock and orders for the paint trade
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xl },
  compact: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
});
