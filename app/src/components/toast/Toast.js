import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import AppText from '../AppText';
import Icon from '../Icon';
import TextButton from '../TextButton';

const TONE_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

export default function Toast({ message, tone, action, onClose }) {
  useScreenReaderMessage(message);

  function handleAction() {
    onClose();
    action.onPress();
  }

  return (
    <View role="status" style={[styles.toast, tone === 'error' && styles.error]}>
      <Icon name={TONE_ICONS[tone]} color="textInverse" />
      <AppText variant="control" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton title={action.title} color="accentSoft" onPress={handleAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1 },
});
