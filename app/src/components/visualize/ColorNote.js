import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** The colour disclaimer. `children` sit at the end of its line. */
export default function ColorNote({ children }) {
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.25} style={styles.text}>
        Screen colours are approximate
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
