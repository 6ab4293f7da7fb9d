import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const PILL_HEIGHT = 36;
const PILL_HIT_SLOP = (sizes.touchTarget - PILL_HEIGHT) / 2;

/** A pill over the room, or with `isTile` a tile beside it. */
export default function RoomControlButton({ title, label, icon, isTile, isDisabled, onPress }) {
  const color = isDisabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      label={label ?? title}
      isDisabled={isDisabled}
      onPress={onPress}
      hitSlop={isTile ? 0 : PILL_HIT_SLOP}
      style={[styles.button, isTile ? styles.tile : styles.pill]}
    >
      <Icon name={icon} size={isTile ? 20 : 16} color={color} />
      <AppText variant={isTile ? 'small' : 'control'} color={color} maxFontSizeMultiplier={1.25}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row-reverse',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    boxShadow: `0 1px 3px ${colors.backdrop}`,
  },
  tile: {
    flex: 1,
    width: sizes.touchTarget,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
