import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/theme';

/**
 * Pins a preview above the controls. It keeps a fixed share of the body's height, also above the
 * keyboard, and grows into the space that the controls leave until it has `minAspectRatio`.
 */
export default function PreviewFrame({ minAspectRatio, children }) {
  const { width } = useWindowDimensions();
  const maxHeight = (width - 2 * spacing.lg) / minAspectRatio;
  return <View style={[styles.frame, { maxHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flexBasis: '38%', flexGrow: 1, marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
