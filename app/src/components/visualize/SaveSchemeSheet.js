import { useToast } from '../../context/ToastContext';
import { useSaveScheme } from '../../hooks/useSavedSchemes';
import { getZoneShadeIds } from '../../utils/schemes';
import AppText from '../AppText';
import SchemeNameSheet from './SchemeNameSheet';

/** Saves `scheme`. Under the name of the `savedScheme` that it was opened from, it replaces that one. */
export default function SaveSchemeSheet({ scheme, savedScheme, onSaved, onClose }) {
  const showToast = useToast();
  const saveMutation = useSaveScheme();
  const isUpdate = (name) => name === savedScheme?.name;

  async function saveScheme(name) {
    const { id } = await saveMutation.mutateAsync({
      id: isUpdate(name) ? savedScheme.id : undefined,
      name,
      roomTemplate: scheme.roomId,
      zoneShades: getZoneShadeIds(scheme.shadesByZone),
    });
    onSaved(id);
    showToast(isUpdate(name) ? 'Scheme updated' : 'Scheme saved');
  }

  return (
    <SchemeNameSheet
      title="Save scheme"
      scheme={scheme}
      defaultName={savedScheme?.name}
      mutation={saveMutation}
      getSubmitTitle={(name) => (isUpdate(name) ? 'Update scheme' : 'Save scheme')}
      onSubmit={saveScheme}
      onClose={onClose}
    >
      {savedScheme && (
        <AppText variant="caption" color="textMuted">
          To keep the earlier scheme too, use a new name.
        </AppText>
      )}
    </SchemeNameSheet>
  );
}
