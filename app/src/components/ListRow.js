import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row inside a Card: `leading`, a title and `value` over an optional subtitle, then `trailing`.
 * With `onPress` the row is a button, and `trailing` defaults to a chevron.
 */
export default function ListRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  value,
  trailing,
  style,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant={titleVariant} color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {Boolean(value) && (
            <AppText variant="caption" color="textMuted">
              {value}
            </AppText>
          )}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (isPressable && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
