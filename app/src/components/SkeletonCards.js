import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import Card from './Card';
import Skeleton from './Skeleton';

const CELL_PADDING = spacing.md / 2;

/** Loading cards: text lines, with an optional picture above them or thumbnail beside them. */
export default function SkeletonCards({
  count = 4,
  columnCount = 1,
  pictureHeight,
  thumbnailSize,
  lineCount = 2,
}) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: count }, (_, cardIndex) => (
        <View key={cardIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Card>
            {pictureHeight && <Skeleton height={pictureHeight} radius={0} />}
            <View style={styles.body}>
              {thumbnailSize && (
                <Skeleton width={thumbnailSize} height={thumbnailSize} radius={radii.input} />
              )}
              <View style={styles.lines}>
                {Array.from({ length: lineCount }, (_, lineIndex) => (
                  <Skeleton key={lineIndex} width={lineIndex % 2 === 0 ? '75%' : '45%'} />
                ))}
              </View>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
