import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, colors, fonts, radii, sizes, spacing } from '../constants/theme';
import Icon from './Icon';

/** The bordered input of TextField and SearchField. `accessory` is a button at its end. */
export default function InputBox({
  label,
  icon,
  accessory,
  hasError,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} color="textMuted" style={styles.icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { marginLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
