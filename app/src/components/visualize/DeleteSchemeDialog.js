import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDeleteScheme } from '../../hooks/useSavedSchemes';
import ConfirmDialog from '../ConfirmDialog';
import OfflineBanner from '../OfflineBanner';

export default function DeleteSchemeDialog({ savedScheme, onClose }) {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const deleteMutation = useDeleteScheme();

  function handleDeleted() {
    onClose();
    showToast('Scheme deleted');
  }

  return (
    <ConfirmDialog
      title="Delete this scheme?"
      message={`“${savedScheme.name}” will be deleted from your account. This can't be undone.`}
      confirmTitle="Delete scheme"
      cancelTitle="Keep scheme"
      isDestructive
      isLoading={deleteMutation.isPending}
      isConfirmDisabled={isOffline}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(savedScheme.id, { onSuccess: handleDeleted })}
      onCancel={onClose}
    >
      <OfflineBanner message="Connect to delete this scheme." />
    </ConfirmDialog>
  );
}
