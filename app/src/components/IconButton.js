import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

export default function IconButton({
  icon,
  label,
  color = 'text',
  size = 24,
  badgeCount = 0,
  isDisabled,
  onPress,
  style,
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'borderStrong' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="smallStrong" color="textInverse" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
