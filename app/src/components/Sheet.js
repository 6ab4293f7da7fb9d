import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import AppText from './AppText';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';
import ScrollContent from './ScrollContent';

/** A bottom sheet, open while it is mounted. Its body scrolls and `footer` stays above the keyboard. */
export default function Sheet({ title, footer, isBusy, onClose, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  return (
    <ModalLayer isBusy={isBusy} onClose={onClose}>
      <View style={[styles.spacer, { minHeight: insets.top + spacing.lg }]} />
      <View style={[styles.sheet, { paddingBottom: bottomInset }]}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" isDisabled={isBusy} onPress={onClose} />
        </View>
        <ScrollContent alwaysBounceVertical={false}>{children}</ScrollContent>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
