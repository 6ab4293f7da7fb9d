import TextField from './TextField';

/** A form's fields in order. The return key moves to the next one, and submits from the last. */
export default function TextFieldSequence({ form: { control, setFocus }, fields, onSubmit }) {
  return fields.map((field, index) => {
    const nextField = fields[index + 1];
    return (
      <TextField
        key={field.name}
        control={control}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField ? () => setFocus(nextField.name) : onSubmit}
        {...field}
      />
    );
  });
}
