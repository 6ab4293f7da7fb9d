import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { ModalCloseContext } from '../context/ModalCloseContext';
import { ScrollInsetContext } from '../context/ScrollInsetContext';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

/**
 * The layer under sheets and dialogs. A tap outside and Android's back button close the keyboard
 * if it is open, and otherwise call `onClose`.
 */
export default function ModalLayer({ isBusy, onClose, children }) {
  // A notification can open another screen, which the modal would otherwise cover.
  const isFocused = useIsFocused();
  const keyboardHeight = useKeyboardHeight();
  const notifyModalClose = useContext(ModalCloseContext);
  useEffect(() => () => notifyModalClose(), [notifyModalClose]);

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
        onPress={keyboardHeight > 0 ? Keyboard.dismiss : handleClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View
        collapsable={false}
        onAccessibilityEscape={handleClose}
        style={[styles.content, { paddingBottom: keyboardHeight }]}
      >
        <ScrollInsetContext value={0}>{children}</ScrollInsetContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});
