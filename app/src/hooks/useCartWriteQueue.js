import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { sendDraftEdits } from '../services/cartWrites';
import { getErrorMessage } from '../utils/errors';
import { formatItemTitle } from '../utils/format';
import { invalidateProducts } from './useProducts';

// Not a mutation scope: React Query pauses a queued mutation while the app is in the background,
// and would send an order long after its tap.
const lastWriteByRuntime = new WeakMap();

/**
 * Returns `enqueueCartWrite(runWrite)`. Cart writes run one at a time, each after the draft's unsent
 * edits, and not at all if those fail. Without `runWrite` it only sends the edits.
 */
export function useCartWriteQueue() {
  const services = useServices();
  const showToast = useToast();

  function handleEditRejected({ line }, error) {
    showToast(`${formatItemTitle(line)}: ${getErrorMessage(error)}`, { tone: 'error' });
    if (error.code === 'item_unavailable') invalidateProducts(services.queryClient);
  }

  return function enqueueCartWrite(runWrite) {
    const write = Promise.allSettled([lastWriteByRuntime.get(services)])
      .then(() => sendDraftEdits(services, handleEditRejected))
      .then(runWrite);
    lastWriteByRuntime.set(services, write);
    return write;
  };
}
