import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** A star and a cost in points. `variant` names a typography token. */
export default function PointsCost({ text, variant }) {
  return (
    <View style={styles.row}>
      <Icon name="star" size={typography[variant].fontSize - 1} color="accent" />
      <AppText variant={variant} color="accent" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
