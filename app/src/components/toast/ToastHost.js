import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider, createToastHook } from '@gluestack-ui/toast';
import * as Haptics from 'expo-haptics';
import { useMemo, useState } from 'react';
import { ToastContext, ToastOffsetContext } from '../../context/ToastContext';
import Toast from './Toast';
import ToastPosition from './ToastPosition';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

// The library closes a toast only when it has a presence component, even one without animation.
function ToastPresence({ children }) {
  return children;
}

const useLibraryToast = createToastHook(ToastPosition, ToastPresence);

/** Gives screens a stable `showToast`. The library's own hook re-renders its callers on every toast. */
function ToastApiProvider({ setToastOffset, children }) {
  const { show, closeAll } = useLibraryToast();

  const toastApi = useMemo(() => {
    function showToast(message, { tone = 'success', action } = {}) {
      closeAll();
      show({
        duration: tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS,
        render: () => <Toast message={message} tone={tone} action={action} onClose={closeAll} />,
      });
      if (tone === 'success') Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    }
    return { showToast, setToastOffset };
  }, [show, closeAll, setToastOffset]);

  return <ToastContext value={toastApi}>{children}</ToastContext>;
}

export default function ToastHost({ children }) {
  const [toastOffset, setToastOffset] = useState(0);
  return (
    <ToastOffsetContext value={toastOffset}>
      <OverlayProvider>
        <ToastProvider>
          <ToastApiProvider setToastOffset={setToastOffset}>{children}</ToastApiProvider>
        </ToastProvider>
      </OverlayProvider>
    </ToastOffsetContext>
  );
}
