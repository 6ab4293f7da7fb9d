import { useForm } from 'react-hook-form';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { createTextRules } from '../../utils/formRules';
import Button from '../Button';
import Sheet from '../Sheet';
import TextField from '../TextField';

const NOTE_RULES = createTextRules({ maxLength: MAX_NOTE_LENGTH });

/** Closing the sheet also saves, so typed text is never lost. */
export default function NoteSheet({ note, onSave }) {
  const { control, handleSubmit } = useForm({ defaultValues: { note }, mode: 'onChange' });
  const saveNote = handleSubmit((values) => onSave(values.note.trim()));

  return (
    <Sheet
      title="Order note"
      footer={<Button title="Done" onPress={saveNote} />}
      onClose={saveNote}
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Delivery times, your order reference, who to call"
        rules={NOTE_RULES}
        counterLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
