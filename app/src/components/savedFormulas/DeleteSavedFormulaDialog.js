import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDeleteSavedFormula } from '../../hooks/useSavedFormulas';
import { getSavedFormulaTitle } from '../../utils/savedFormulas';
import ConfirmDialog from '../ConfirmDialog';
import OfflineBanner from '../OfflineBanner';

export default function DeleteSavedFormulaDialog({ savedFormula, onClose }) {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { mutate, isPending, error } = useDeleteSavedFormula();

  function handleDeleted() {
    onClose();
    showToast('Saved formula deleted');
  }

  return (
    <ConfirmDialog
      title="Delete saved formula?"
      message={`The recipe saved for “${getSavedFormulaTitle(savedFormula)}” will be gone for good.`}
      confirmTitle="Delete"
      cancelTitle="Keep it"
      isDestructive
      isLoading={isPending}
      isConfirmDisabled={isOffline}
      error={error}
      onConfirm={() => mutate(savedFormula.id, { onSuccess: handleDeleted })}
      onCancel={onClose}
    >
      <OfflineBanner message="Connect to delete it." />
    </ConfirmDialog>
  );
}
