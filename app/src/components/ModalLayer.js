import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

/** The layer under sheets and dialogs. A tap outside and Android's back button call `onClose`. */
export default function ModalLayer({ isBusy, onClose, children }) {
  // A notification can open another screen, which the modal would otherwise cover.
  const isFocused = useIsFocused();

  // Closing during a write would hide its failure.
  function handleClose() {
    if (!isBusy) onClose();
  }

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={handleClose}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});
