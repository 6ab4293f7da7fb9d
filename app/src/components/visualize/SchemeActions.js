import { useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSavedSchemes } from '../../hooks/useSavedSchemes';
import { useShareScheme } from '../../hooks/useShareScheme';
import { listPaintedZones } from '../../utils/schemes';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import SaveSchemeSheet from './SaveSchemeSheet';

/** Share and Save for the scheme in the editor. `onSaved` receives the saved scheme's id. */
export default function SchemeActions({ scheme, onSaved }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOffline = useIsOffline();
  const shareScheme = useShareScheme();
  const { data: savedSchemes = [] } = useSavedSchemes();
  const savedName = savedSchemes.find(({ id }) => id === scheme.savedSchemeId)?.name;
  const isEmpty = listPaintedZones(scheme.shadesByZone).length === 0;

  return (
    <>
      <ButtonRow>
        <Button
          title="Share"
          icon="share-outline"
          variant="secondary"
          isDisabled={isEmpty}
          onPress={() => shareScheme({ ...scheme, name: savedName })}
        />
        <Button
          title="Save scheme"
          isDisabled={isEmpty || isOffline}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      {isSheetOpen && (
        <SaveSchemeSheet
          scheme={scheme}
          savedName={savedName}
          savedSchemes={savedSchemes}
          onSaved={onSaved}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
