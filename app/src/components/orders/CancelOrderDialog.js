import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCancelOrder } from '../../hooks/useOrders';
import ConfirmDialog from '../ConfirmDialog';

export default function CancelOrderDialog({ order, onClose }) {
  const cancelMutation = useCancelOrder();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const isCancellable = order.status === 'Submitted' || cancelMutation.isPending;

  function handleCancelled() {
    onClose();
    showToast(`${order.number} is cancelled`);
  }

  return (
    <ConfirmDialog
      title={isCancellable ? 'Cancel this order?' : 'This order has changed'}
      message={
        isCancellable
          ? `Nothing in ${order.number} will be sent. You can order the same items again later.`
          : `${order.number} has already been ${order.status.toLowerCase()}.`
      }
      confirmTitle="Cancel order"
      cancelTitle={isCancellable ? 'Keep order' : 'Close'}
      isDestructive
      isLoading={cancelMutation.isPending}
      isConfirmDisabled={isOffline || !isCancellable}
      error={cancelMutation.error}
      onConfirm={() => cancelMutation.mutate(order.id, { onSuccess: handleCancelled })}
      onCancel={onClose}
    />
  );
}
