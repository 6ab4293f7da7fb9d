import { useIsOffline } from '../../hooks/useIsOffline';
import ConfirmDialog from '../ConfirmDialog';

export default function DeleteAddressDialog({ address, deleteMutation, onClose }) {
  const isOffline = useIsOffline();
  return (
    <ConfirmDialog
      title="Delete this address?"
      message={`Orders already placed for ${address.label} still go there.`}
      confirmTitle="Delete"
      cancelTitle="Keep address"
      isDestructive
      isLoading={deleteMutation.isPending}
      isConfirmDisabled={isOffline}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(address.id)}
      onCancel={onClose}
    />
  );
}
