import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';
import { countCharacters } from '../utils/formRules';
import AppText from './AppText';
import InputBox from './InputBox';
import SectionLabel from './SectionLabel';

/** A labelled react-hook-form field with its error below it. `counterLimit` shows "8 of 40". */
export default function TextField({
  control,
  name,
  rules,
  label,
  counterLimit,
  style,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  useScreenReaderMessage(error?.message);

  return (
    <View style={[styles.field, style]}>
      <SectionLabel title={label} role="none">
        {counterLimit && (
          <AppText
            variant="caption"
            color={countCharacters(value) > counterLimit ? 'danger' : 'textMuted'}
          >
            {countCharacters(value)} of {counterLimit}
          </AppText>
        )}
      </SectionLabel>
      <InputBox
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...inputProps}
      />
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
