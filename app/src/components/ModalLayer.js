import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

/** The layer under sheets and dialogs. A tap outside and Android's back button call `onClose`. */
export default function ModalLayer({ onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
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
