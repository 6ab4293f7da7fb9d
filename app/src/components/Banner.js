import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { useScreenReaderMessage } from '../hooks/useScreenReaderMessage';
import AppText from './AppText';
import Icon from './Icon';

/** A notice in the screen's flow. `children` are actions under its text. */
export default function Banner({ tone, icon, title, message, style, children }) {
  const { color, backgroundColor } = tones[tone];
  useScreenReaderMessage([title, message].filter(Boolean).join('. '));

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant={title ? 'caption' : 'control'} color={color}>
            {message}
          </AppText>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginTop: spacing.sm },
});
