import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Swatch from './Swatch';
import Touchable from './Touchable';

/** One choice of a group, with an optional colour dot. */
export default function Chip({ title, label, dotHex, isSelected, onPress, onLayout }) {
  return (
    <Touchable
      role="radio"
      label={label ?? title}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotHex && (
        <Swatch
          hex={dotHex}
          size={16}
          radius={radii.pill}
          style={isSelected && styles.selectedDot}
        />
      )}
      <AppText
        variant="control"
        color={isSelected ? 'textInverse' : 'text'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.compactControl,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  selectedDot: { borderColor: colors.textInverse },
  title: { flexShrink: 1 },
});
