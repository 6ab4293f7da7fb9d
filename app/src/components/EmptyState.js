import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { useWindowSize } from '../hooks/useWindowSize';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const PAINT_CAN_IMAGE = require('../../assets/images/paint-can.png');

/** A picture, a title, a sentence and the next step. Without `icon` the picture is a paint tin. */
export default function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  actionTitle,
  onAction,
}) {
  const { isShort } = useWindowSize();
  const fullSize = icon ? 112 : 160;
  const size = isShort ? fullSize * 0.6 : fullSize;
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={[styles.container, !isShort && styles.raised]}>
      <View style={[styles.picture, { width: size, height: size, backgroundColor }]}>
        {icon ? (
          <Icon name={icon} size={size * 0.42} color={color} />
        ) : (
          <Image source={PAINT_CAN_IMAGE} alt="" contentFit="contain" style={styles.image} />
        )}
      </View>
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {actionTitle && <Button title={actionTitle} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  raised: { paddingBottom: spacing.xxxl },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  image: { width: '74%', height: '74%' },
  message: { maxWidth: 288 },
  action: { minWidth: 160, marginTop: spacing.sm },
});
