import { useForm, useWatch } from 'react-hook-form';
import { MAX_SCHEME_NAME_LENGTH } from '../../constants/limits';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsShortWithKeyboard } from '../../hooks/useIsShortWithKeyboard';
import { createTextRules } from '../../utils/formRules';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import OfflineBanner from '../OfflineBanner';
import Sheet from '../Sheet';
import TextField from '../TextField';
import SchemeSummary from './SchemeSummary';

const NAME_RULES = createTextRules({
  requiredMessage: 'Give this scheme a name.',
  maxLength: MAX_SCHEME_NAME_LENGTH,
});

/** The form of Save and Rename. `getSubmitTitle` and `onSubmit` receive the trimmed name. */
export default function SchemeNameSheet({
  title,
  scheme,
  defaultName = '',
  mutation,
  getSubmitTitle,
  onSubmit,
  onClose,
  children,
}) {
  const isOffline = useIsOffline();
  const isShortWithKeyboard = useIsShortWithKeyboard();
  const { control, handleSubmit } = useForm({ defaultValues: { name: defaultName } });
  const name = useWatch({ control, name: 'name' });
  const submitForm = useFormSubmit(handleSubmit, (values) => onSubmit(values.name.trim()));

  return (
    <Sheet
      title={title}
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <Button
          title={getSubmitTitle(name.trim())}
          isLoading={mutation.isPending}
          isDisabled={isOffline}
          onPress={submitForm}
        />
      }
    >
      {!isShortWithKeyboard && <SchemeSummary scheme={scheme} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        rules={NAME_RULES}
        counterLimit={MAX_SCHEME_NAME_LENGTH}
        placeholder="Customer or job"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {children}
      <OfflineBanner message="Connect to save this scheme." />
      <ErrorBanner error={mutation.error} />
    </Sheet>
  );
}
