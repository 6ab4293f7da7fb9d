import { useCallback, useState } from 'react';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSavedSchemes } from '../../hooks/useSavedSchemes';
import EmptyState from '../EmptyState';
import QueryList from '../QueryList';
import SkeletonCards from '../SkeletonCards';
import ColorNote from './ColorNote';
import DeleteSchemeDialog from './DeleteSchemeDialog';
import RenameSchemeSheet from './RenameSchemeSheet';
import SavedSchemeCard from './SavedSchemeCard';

export default function SavedSchemeList({ onOpen, onStartPainting }) {
  const schemesQuery = useSavedSchemes();
  useRefetchOnFocus(schemesQuery);
  const [schemeToRename, setSchemeToRename] = useState(null);
  const [schemeToDelete, setSchemeToDelete] = useState(null);

  const renderScheme = useCallback(
    (savedScheme) => (
      <SavedSchemeCard
        savedScheme={savedScheme}
        onOpen={onOpen}
        onRename={setSchemeToRename}
        onDelete={setSchemeToDelete}
      />
    ),
    [onOpen],
  );

  return (
    <>
      <ColorNote />
      <QueryList
        query={schemesQuery}
        subject="your schemes"
        skeleton={<SkeletonCards thumbnailSize={112} lineCount={4} />}
        renderItem={renderScheme}
        empty={
          <EmptyState
            title="No saved schemes yet"
            message="Paint a room and save it, ready for your customer's next visit."
            actionTitle="Paint a room"
            onAction={onStartPainting}
          />
        }
      />
      {schemeToRename && (
        <RenameSchemeSheet savedScheme={schemeToRename} onClose={() => setSchemeToRename(null)} />
      )}
      {schemeToDelete && (
        <DeleteSchemeDialog savedScheme={schemeToDelete} onClose={() => setSchemeToDelete(null)} />
      )}
    </>
  );
}
