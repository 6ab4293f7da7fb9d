import { useContext } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { ToastOffsetContext } from '../../context/ToastContext';

/** Lifts a toast above the keyboard and the screen's pinned bars, which stay tappable. */
export default function ToastPosition({ children }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const offset = useContext(ToastOffsetContext);
  // The toast library wraps this view in React Native's SafeAreaView, which pads on iOS only.
  const libraryPadding = Platform.OS === 'ios' ? insets.bottom : 0;
  const marginBottom = offset - libraryPadding + spacing.sm;

  return <View style={[styles.position, { width, marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
