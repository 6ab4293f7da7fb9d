import { useAccount } from '../../hooks/useAccount';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { createTinLabel } from '../../utils/documents/tinLabel';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../Sheet';
import RecipeJobFields from './RecipeJobFields';

export default function TinLabelSheet({ recipe, savedAt, jobForm, onClose }) {
  const { printDocument, shareDocument, isPrinting, isSharing } = useDocuments();
  const { formatMl } = useFormatters();
  const firmName = useAccount().data?.firmName;

  function createSubmitHandler(sendDocument) {
    return jobForm.handleSubmit(async (values) => {
      const jobLabel = values.jobLabel.trim();
      await sendDocument(
        createTinLabel({ recipe, jobLabel, firmName, printedAt: new Date(), savedAt, formatMl }),
      );
      // iOS presents its dialog from this sheet, so the sheet closes only afterwards.
      onClose();
    });
  }

  return (
    <Sheet
      title="Tin label"
      isBusy={isPrinting || isSharing}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            title="Share"
            icon="share-outline"
            variant="secondary"
            isLoading={isSharing}
            onPress={createSubmitHandler(shareDocument)}
          />
          <Button
            title="Print label"
            icon="print-outline"
            isLoading={isPrinting}
            onPress={createSubmitHandler(printDocument)}
          />
        </ButtonRow>
      }
    >
      <RecipeJobFields recipe={recipe} control={jobForm.control} />
      <AppText variant="caption" color="textMuted">
        A 4 × 6 inch label with the recipe for one pack and the date. It shows no prices.
      </AppText>
    </Sheet>
  );
}
