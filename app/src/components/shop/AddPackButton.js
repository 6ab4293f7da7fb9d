import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The same size as the Stepper that replaces it, so the row does not move. */
export default function AddPackButton({ label, isDisabled, onPress }) {
  const color = isDisabled ? 'textDisabled' : 'primary';
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name="add" size={18} color={color} />
      <AppText variant="bodyStrong" color={color}>
        Add
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 3 * sizes.compactControl,
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primarySoft,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
});
