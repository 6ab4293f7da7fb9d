import { useToast } from '../../context/ToastContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSaveFormula } from '../../hooks/useSavedFormulas';
import { hasRecipeChanged } from '../../utils/recipes';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import OfflineBanner from '../OfflineBanner';
import Sheet from '../Sheet';
import RecipeJobFields from './RecipeJobFields';

export default function SaveFormulaSheet({ formulaIds, recipe, jobForm, onClose }) {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const saveMutation = useSaveFormula();

  const submitForm = useFormSubmit(jobForm.handleSubmit, async ({ jobLabel }) => {
    const savedFormula = await saveMutation.mutateAsync({
      ...formulaIds,
      label: jobLabel.trim() || null,
    });
    onClose();
    if (hasRecipeChanged(savedFormula.recipe, recipe)) {
      showToast('This formula has just changed. The new one is saved.', { tone: 'info' });
    } else {
      showToast('Added to Saved formulas');
    }
  });

  return (
    <Sheet
      title="Save formula"
      isBusy={saveMutation.isPending}
      onClose={onClose}
      footer={
        <Button
          title="Save formula"
          isLoading={saveMutation.isPending}
          isDisabled={isOffline}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message="Connect to save this formula." />
      <RecipeJobFields recipe={recipe} control={jobForm.control} onSubmitEditing={submitForm} />
      <ErrorBanner error={saveMutation.error} />
    </Sheet>
  );
}
