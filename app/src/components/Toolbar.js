import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Search and filters that stay in view above a list. */
export default function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
