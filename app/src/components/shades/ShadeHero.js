import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { getContrastingColor } from '../../utils/contrast';
import AppText from '../AppText';
import Skeleton from '../Skeleton';
import Swatch from '../Swatch';

const WINDOW_HEIGHT_FRACTION = 0.34;
const MAX_DISPLAY_NAME_LENGTH = 30;

/** The large swatch with the shade's name, code and hex. Without `shade`, its skeleton. */
export default function ShadeHero({ shade }) {
  const minHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  if (!shade) return <Skeleton height={minHeight} radius={radii.sheet} />;

  const color = getContrastingColor(shade.hex);
  const nameVariant = shade.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display';
  return (
    <Swatch hex={shade.hex} radius={radii.sheet} style={[styles.hero, { minHeight }]}>
      <AppText variant={nameVariant} color={color} role="heading" maxFontSizeMultiplier={1.25}>
        {shade.name}
      </AppText>
      <View style={styles.identifiers}>
        <AppText variant="bodyStrong" color={color} selectable style={styles.code}>
          {shade.code}
        </AppText>
        <AppText variant="bodyStrong" color={color} selectable>
          {shade.hex.toUpperCase()}
        </AppText>
      </View>
    </Swatch>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', gap: spacing.xs, padding: spacing.lg + spacing.xs },
  identifiers: { flexDirection: 'row', gap: spacing.md },
  code: { flex: 1 },
});
