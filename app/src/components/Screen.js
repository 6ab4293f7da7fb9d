import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useContext, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { ModalCloseContext } from '../context/ModalCloseContext';
import { ScrollInsetContext } from '../context/ScrollInsetContext';
import { ToastContext } from '../context/ToastContext';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import DoubleTapGuard from './DoubleTapGuard';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every screen: safe areas, `header`, the offline banner, the body, and a pinned
 * `footer` that stays above the keyboard. Toasts appear above the footer and the tab bar.
 */
export default function Screen({ header, footer, offlineMessage, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const { setToastOffset } = useContext(ToastContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const [modalCloseCount, countModalClose] = useReducer((count) => count + 1, 0);

  // Android draws edge to edge, so neither platform resizes the window for the keyboard.
  const keyboardOverlap = Math.max(keyboardHeight - tabBarHeight, 0);
  const coveredHeight = tabBarHeight + keyboardOverlap;
  const bottomInset = coveredHeight > 0 ? 0 : insets.bottom;
  const toastOffset = coveredHeight + (footer ? footerHeight : bottomInset);
  useFocusEffect(useCallback(() => setToastOffset(toastOffset), [setToastOffset, toastOffset]));

  return (
    <ModalCloseContext value={countModalClose}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: keyboardOverlap }]}>
        {header}
        {isFocused && <OfflineBanner message={offlineMessage} style={styles.banner} />}
        <View style={styles.body}>
          <ScrollInsetContext value={footer ? 0 : bottomInset}>{children}</ScrollInsetContext>
        </View>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
            {/* The button that opened this screen or closed a sheet was at the same position. */}
            {isFocused && <DoubleTapGuard key={modalCloseCount} />}
          </View>
        )}
      </View>
    </ModalCloseContext>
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
