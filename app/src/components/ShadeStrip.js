import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../constants/theme';
import AppText from './AppText';
import HorizontalScroll from './HorizontalScroll';
import Swatch from './Swatch';
import Touchable from './Touchable';

const SWATCH_SIZE = 66;

/** A short scrolling row of named swatches. */
export default function ShadeStrip({ shades, onShadePress }) {
  const width = SWATCH_SIZE * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <HorizontalScroll gap={spacing.md}>
      {shades.map((shade) => (
        <Touchable
          key={shade.id}
          label={`${shade.name}, ${shade.code}`}
          onPress={() => onShadePress(shade)}
          style={[styles.shade, { width }]}
        >
          <Swatch hex={shade.hex} size={SWATCH_SIZE} radius={radii.button} style={{ width }} />
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {shade.name}
          </AppText>
        </Touchable>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  shade: { gap: spacing.xs },
});
