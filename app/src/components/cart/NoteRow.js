import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOrderNote, setOrderNote } from '../../store/cartDraftSlice';
import Icon from '../Icon';
import ListRow from '../ListRow';
import NoteSheet from './NoteSheet';

export default function NoteRow({ isDisabled }) {
  const dispatch = useDispatch();
  const note = useSelector(selectOrderNote);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSave(nextNote) {
    setIsSheetOpen(false);
    dispatch(setOrderNote(nextNote));
  }

  return (
    <>
      <ListRow
        leading={<Icon name="create-outline" size={22} color={note ? 'text' : 'textMuted'} />}
        title={note || 'Add a note (optional)'}
        titleVariant="body"
        titleColor={note ? 'text' : 'textMuted'}
        label={note ? `Edit note: ${note}` : undefined}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NoteSheet note={note} onSave={handleSave} />}
    </>
  );
}
