import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Tag({ title, tone, icon, style }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="smallStrong" color={color}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
});
