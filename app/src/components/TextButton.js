import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** An inline action such as "Change". `hitSlop` extends its 24 points to a full touch target. */
export default function TextButton({
  title,
  label,
  icon,
  color = 'primary',
  isDisabled,
  onPress,
  style,
}) {
  const contentColor = isDisabled ? 'textDisabled' : color;
  return (
    <Touchable
      label={label ?? title}
      isDisabled={isDisabled}
      onPress={onPress}
      hitSlop={spacing.md}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={17} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
