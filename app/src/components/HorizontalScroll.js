import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

/** A row inside the screen margin that scrolls out to the screen's edges. */
export default function HorizontalScroll({ label, gap = spacing.sm, style, ...scrollProps }) {
  return (
    <ScrollView
      // ScrollView does not convert aria-label for the native side.
      accessibilityLabel={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={[styles.content, { gap }]}
      {...scrollProps}
    />
  );
}

// The vertical padding keeps the children's hitSlop inside the scroll view.
const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
