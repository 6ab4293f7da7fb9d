import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCancelOrder } from '../../hooks/useOrders';
import ConfirmDialog from '../ConfirmDialog';

export default function CancelOrderDialog({ order, onClose }) {
  const cancellation = useCancelOrder();
  const isOffline = useIsOffline();
  const showToast = useToast();

  function handleCancelled() {
    onClose();
    showToast(`${order.number} is cancelled`);
  }

  return (
    <ConfirmDialog
      title="Cancel this order?"
      message={`Nothing in ${order.number} will be sent. You can order the same items again later.`}
      confirmTitle="Cancel order"
      cancelTitle="Keep order"
      isDestructive
      isLoading={cancellation.isPending}
      isConfirmDisabled={isOffline || order.status !== 'Submitted'}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(order.id, { onSuccess: handleCancelled })}
      onCancel={onClose}
    />
  );
}
