import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { ToastContext } from '../context/ToastContext';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every screen: safe areas, `header`, the offline banner, the body, and a pinned
 * `footer` that stays above the keyboard. Toasts appear above the footer and the tab bar.
 */
export default function Screen({ header, footer, offlineMessage, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const { setToastOffset } = useContext(ToastContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const toastOffset = tabBarHeight + (footer ? footerHeight : bottomInset);
  useFocusEffect(useCallback(() => setToastOffset(toastOffset), [setToastOffset, toastOffset]));

  return (
    // Android draws edge to edge, so neither platform resizes the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {isFocused && <OfflineBanner message={offlineMessage} style={styles.banner} />}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
