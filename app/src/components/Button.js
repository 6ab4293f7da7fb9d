import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: 'textInverse', backgroundColor: colors.primary },
  secondary: tones.primary,
  danger: { color: 'textInverse', backgroundColor: colors.danger },
  dangerSoft: tones.danger,
};
const DISABLED_VARIANT = { color: 'textDisabled', backgroundColor: colors.border };

/**
 * A second tap does nothing while `isLoading` is true, or while the promise that `onPress` returned
 * is pending. The promise covers taps that arrive before `isLoading` has rendered.
 */
export default function Button({
  title,
  label,
  icon,
  endIcon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const isHandlingPress = useRef(false);
  const { color, backgroundColor } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  async function handlePress() {
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <Touchable
      label={label ?? title}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} align="center" style={styles.title}>
        {title}
      </AppText>
      {endIcon && <Icon name={endIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  title: { flexShrink: 1 },
});
