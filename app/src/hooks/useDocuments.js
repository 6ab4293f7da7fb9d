import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

const FAILURE_MESSAGES = {
  printDocument: "We couldn't print that. Please try again.",
  shareDocument: "We couldn't share that. Please try again.",
};

/** The document service's functions. They never reject: a failure shows a toast. */
export function useDocuments() {
  const { documentService } = useServices();
  const showToast = useToast();
  const [pendingMethodName, setPendingMethodName] = useState(null);
  // The system dialogs reject concurrent requests, and a second tap can precede the next render.
  const isPendingRef = useRef(false);

  async function callService(methodName, document) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingMethodName(methodName);
    try {
      await documentService[methodName](document);
    } catch {
      showToast(FAILURE_MESSAGES[methodName], { tone: 'error' });
    } finally {
      isPendingRef.current = false;
      setPendingMethodName(null);
    }
  }

  return {
    printDocument: (document) => callService('printDocument', document),
    shareDocument: (document) => callService('shareDocument', document),
    isPrinting: pendingMethodName === 'printDocument',
    isSharing: pendingMethodName === 'shareDocument',
  };
}
