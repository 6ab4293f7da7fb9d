import { Big } from 'big.js';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import ColorantRow from './ColorantRow';

// The mean width of a character of "1,234.56 ml" in tabular figures, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.55;
// The margins and a colorant's name on one line. Amounts that need more get a smaller type size.
const RESERVED_WIDTH = 190;

/** The base and each colorant's amount for one pack, and for all packs when there are several. */
export default function RecipeCard({ recipe, packCount = 1, isPending = false }) {
  const { formatCount, formatMl } = useFormatters();
  const { width: windowWidth, fontScale } = useWindowDimensions();

  /** Every row of a column gets the width of its longest amount, so that the figures line up. */
  function buildColumn(count, variant) {
    const texts = recipe.lines.map((line) => formatMl(Big(line.mlPerPack).times(count)));
    const maxLength = Math.max(...texts.map((text) => text.length));
    const characterWidth = typography[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
    const width = Math.ceil(maxLength * characterWidth) + (count > 1 ? spacing.lg : spacing.xs);
    return { title: formatCount(count, 'pack'), texts, variant, width };
  }

  const columns = [buildColumn(1, 'amount')];
  if (packCount > 1) columns.push(buildColumn(packCount, 'body'));
  const amountsWidth = columns.reduce((sum, { width }) => sum + width, 0);
  if (amountsWidth > windowWidth - RESERVED_WIDTH) columns[0] = buildColumn(1, 'heading');

  return (
    <Card hasDividers>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.baseName}>
          {recipe.baseName ?? 'Colorants'}
        </AppText>
        <View aria-hidden style={styles.columnTitles}>
          {columns.map(({ title, width }, index) => (
            <AppText
              key={title}
              variant="caption"
              color="textMuted"
              align="right"
              style={index > 0 && { minWidth: width }}
            >
              {title}
            </AppText>
          ))}
        </View>
      </View>
      {recipe.lines.map((line, lineIndex) => (
        <ColorantRow
          key={line.colorantCode}
          line={line}
          amounts={columns.map(({ texts, ...column }) => ({ ...column, text: texts[lineIndex] }))}
          isPending={isPending}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  baseName: { flexGrow: 1, flexBasis: 80 },
  columnTitles: { flexDirection: 'row', marginLeft: 'auto' },
});
