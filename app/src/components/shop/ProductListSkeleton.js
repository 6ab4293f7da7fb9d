import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import Card from '../Card';
import Skeleton from '../Skeleton';
import { PRODUCT_PICTURE_SIZE } from './ProductCard';

const CARD_COUNT = 3;
const PACK_ROW_COUNT = 3;

function renderPackRow(_, index) {
  return (
    <View key={index} style={[styles.row, styles.packRow]}>
      <Skeleton width="40%" />
      <Skeleton width="36%" height={sizes.compactControl} radius={radii.input} />
    </View>
  );
}

export default function ProductListSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} hasDividers>
      <View style={styles.row}>
        <Skeleton width={PRODUCT_PICTURE_SIZE} height={PRODUCT_PICTURE_SIZE} radius={radii.input} />
        <View style={styles.text}>
          <Skeleton width="70%" />
          <Skeleton width="45%" />
        </View>
      </View>
      {Array.from({ length: PACK_ROW_COUNT }, renderPackRow)}
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  packRow: { justifyContent: 'space-between', paddingVertical: 7 },
  text: { flex: 1, gap: spacing.sm },
});
