import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** One row of a card whose rows are the cells of a virtualized list. */
export default function CardSegment({ isFirst, isLast, style, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
