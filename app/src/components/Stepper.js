import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../constants/theme';
import { normalizeDigits } from '../utils/digits';
import Icon from './Icon';
import Touchable from './Touchable';

const GROUPING_COMMA_PATTERN = /,(?=\d{3}|\d{2},)/g;
const POSITIVE_INTEGER_PATTERN = /^\s*0*[1-9]\d*\s*$/;

/**
 * A whole number with minus and plus buttons. A typed number applies on each keystroke, because
 * iOS's number pad has no return key. With `onExceedMax`, plus stays enabled at `max` so that the
 * caller can explain the limit.
 */
export default function Stepper({
  label,
  value,
  min = 1,
  max,
  isDisabled = false,
  onChange,
  onExceedMax,
}) {
  const [typedText, setTypedText] = useState(null);

  function applyValue(nextValue) {
    setTypedText(null);
    if (nextValue > max) onExceedMax?.();
    const limitedValue = Math.min(nextValue, max);
    if (limitedValue !== value) onChange(limitedValue);
  }

  // Other text stays in the field without changing the value. Dropping a typed "." instead would
  // turn "1.5" into 15. A number below `min` is cleared, so that it is not mistaken for the value.
  function handleChangeText(text) {
    const numberText = normalizeDigits(text).replace(GROUPING_COMMA_PATTERN, '');
    if (POSITIVE_INTEGER_PATTERN.test(numberText)) applyValue(Number(numberText));
    else setTypedText(Number(numberText) < min ? '' : text);
  }

  function handleBlur() {
    if (typedText === '0' && min === 0) applyValue(0);
    else setTypedText(null);
  }

  function renderButton({ icon, action, step, isAtLimit }) {
    const isButtonDisabled = isDisabled || isAtLimit;
    return (
      <Touchable
        label={`${action} ${label}`}
        isDisabled={isButtonDisabled}
        onPress={() => applyValue(value + step)}
        hitSlop={spacing.xs}
        style={styles.button}
      >
        <Icon name={icon} color={isButtonDisabled ? 'borderStrong' : 'primary'} />
      </Touchable>
    );
  }

  return (
    <View hitSlop={spacing.xs} style={[styles.stepper, isDisabled && styles.disabled]}>
      {renderButton({ icon: 'remove', action: 'Decrease', step: -1, isAtLimit: value <= min })}
      <TextInput
        aria-label={label}
        value={typedText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        readOnly={isDisabled}
        inputMode="numeric"
        // On iOS this adds a Done button above the number pad.
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.25}
        style={styles.input}
      />
      {renderButton({
        icon: 'add',
        action: 'Increase',
        step: 1,
        isAtLimit: value >= max && !onExceedMax,
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.primarySoft },
  disabled: { backgroundColor: colors.surfaceMuted },
  button: {
    width: sizes.compactControl,
    height: sizes.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    width: sizes.compactControl,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 15,
    color: colors.text,
  },
});
