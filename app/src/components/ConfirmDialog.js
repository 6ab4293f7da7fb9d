import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import ModalLayer from './ModalLayer';

/** Asks before something that cannot be undone. It is open while it is mounted. */
export default function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <ModalLayer isBusy={isLoading} onClose={onCancel}>
      <View role="alertdialog" style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
          {children}
          <ErrorBanner error={error} />
          <View style={styles.actions}>
            <Button
              title={confirmTitle}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button
              title={cancelTitle}
              variant="secondary"
              isDisabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    margin: 'auto',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
