import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TRACK_PADDING = 3;
const SEGMENT_HIT_SLOP = { top: 7, bottom: 7 };

/**
 * Each option is `{ value, title }`. Set `isContentSized` inside a row: Yoga otherwise gives a
 * control with growing segments the row's full width.
 */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isContentSized,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} hitSlop={spacing.xs} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={SEGMENT_HIT_SLOP}
            style={[
              styles.segment,
              !isContentSized && styles.growing,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="control" color={isSelected ? 'text' : 'textMuted'}>
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.compactControl - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - TRACK_PADDING,
  },
  growing: { flexGrow: 1 },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.borderStrong}` },
});
