import { useIsOffline } from '../../hooks/useIsOffline';
import ConfirmDialog from '../ConfirmDialog';

export default function DeleteAddressDialog({ address, deletion, onClose }) {
  const isOffline = useIsOffline();
  return (
    <ConfirmDialog
      title="Delete this address?"
      message={`Orders already placed for ${address.label} still go there.`}
      confirmTitle="Delete"
      cancelTitle="Keep address"
      isDestructive
      isLoading={deletion.isPending}
      isConfirmDisabled={isOffline}
      error={deletion.error}
      onConfirm={() => deletion.mutate(address.id)}
      onCancel={onClose}
    />
  );
}
