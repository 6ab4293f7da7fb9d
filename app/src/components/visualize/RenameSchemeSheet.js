import { useToast } from '../../context/ToastContext';
import { useSaveScheme } from '../../hooks/useSavedSchemes';
import { convertSavedScheme } from '../../utils/schemes';
import SchemeNameSheet from './SchemeNameSheet';

export default function RenameSchemeSheet({ savedScheme, onClose }) {
  const showToast = useToast();
  const saveMutation = useSaveScheme();

  async function renameScheme(name) {
    await saveMutation.mutateAsync({ id: savedScheme.id, name });
    onClose();
    showToast('Scheme renamed');
  }

  return (
    <SchemeNameSheet
      title="Rename scheme"
      scheme={convertSavedScheme(savedScheme)}
      defaultName={savedScheme.name}
      mutation={saveMutation}
      getSubmitTitle={() => 'Save name'}
      onSubmit={renameScheme}
      onClose={onClose}
    />
  );
}
