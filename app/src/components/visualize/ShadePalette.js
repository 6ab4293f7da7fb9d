import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { usePaletteShades } from '../../hooks/usePaletteShades';
import { useWindowSize } from '../../hooks/useWindowSize';
import HorizontalScroll from '../HorizontalScroll';
import IconButton from '../IconButton';
import InlineQueryContent from '../InlineQueryContent';
import SectionLabel from '../SectionLabel';
import Skeleton from '../Skeleton';
import TextButton from '../TextButton';
import ShadeOption from './ShadeOption';

const REGULAR_SWATCH_SIZE = { width: 72, height: 52 };
const COMPACT_SWATCH_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };
const SKELETON_SWATCH_COUNT = 6;

/** The recent and suggested shades, and the button that opens the fan decks. */
function ShadePalette({ title, onBrowse }) {
  const { isShort } = useWindowSize();
  const paletteQuery = usePaletteShades();
  const { fontScale } = useWindowDimensions();
  const swatchSize = isShort
    ? COMPACT_SWATCH_SIZE
    : { ...REGULAR_SWATCH_SIZE, width: REGULAR_SWATCH_SIZE.width * fontScale };
  const label = title ?? (paletteQuery.hasRecentShades ? 'Recent and suggested' : 'Shades to try');

  const skeleton = (
    <HorizontalScroll scrollEnabled={false}>
      {Array.from({ length: SKELETON_SWATCH_COUNT }, (_, index) => (
        <View key={index} style={styles.skeleton}>
          <Skeleton {...swatchSize} radius={radii.button} />
          {!isShort && <Skeleton width="70%" height={16} />}
        </View>
      ))}
    </HorizontalScroll>
  );

  return (
    <View style={styles.palette}>
      {!isShort && (
        <SectionLabel title={label}>
          <TextButton title="Fan decks" icon="search" onPress={onBrowse} />
        </SectionLabel>
      )}
      <InlineQueryContent query={paletteQuery} subject="the shades" skeleton={skeleton}>
        {(shades) => (
          <HorizontalScroll role="radiogroup" label={label}>
            {isShort && (
              <IconButton
                icon="search"
                label="Fan decks"
                color="primary"
                size={22}
                onPress={onBrowse}
                style={styles.browse}
              />
            )}
            {shades.map((shade) => (
              <ShadeOption
                key={shade.id}
                shade={shade}
                swatchHeight={swatchSize.height}
                isNameHidden={isShort}
                style={{ width: swatchSize.width }}
              />
            ))}
          </HorizontalScroll>
        )}
      </InlineQueryContent>
    </View>
  );
}

export default memo(ShadePalette);

const styles = StyleSheet.create({
  palette: { gap: spacing.sm },
  browse: { borderRadius: radii.button, backgroundColor: colors.primarySoft },
  skeleton: { gap: spacing.xs },
});
