import { useToast } from '../../context/ToastContext';
import { useSaveScheme } from '../../hooks/useSavedSchemes';
import { findSchemeToReplace, getZoneShadeIds } from '../../utils/schemes';
import AppText from '../AppText';
import SchemeNameSheet from './SchemeNameSheet';

/** `savedName` is the name of the saved scheme that `scheme` was opened from, if any. */
export default function SaveSchemeSheet({ scheme, savedName, savedSchemes, onSaved, onClose }) {
  const showToast = useToast();
  const saveMutation = useSaveScheme();

  async function saveScheme(name) {
    const { id } = await saveMutation.mutateAsync({
      id: findSchemeToReplace(savedSchemes, scheme, name)?.id,
      name,
      roomTemplate: scheme.roomId,
      zoneShades: getZoneShadeIds(scheme.shadesByZone),
    });
    onSaved(id);
    showToast(name === savedName ? 'Scheme updated' : 'Scheme saved');
  }

  return (
    <SchemeNameSheet
      title="Save scheme"
      scheme={scheme}
      defaultName={savedName}
      mutation={saveMutation}
      getSubmitTitle={(name) => (name === savedName ? 'Update scheme' : 'Save scheme')}
      onSubmit={saveScheme}
      onClose={onClose}
    >
      {savedName && (
        <AppText variant="caption" color="textMuted">
          To keep the earlier scheme too, use a new name.
        </AppText>
      )}
    </SchemeNameSheet>
  );
}
