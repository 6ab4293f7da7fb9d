import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';

/** The small label above a group. `children` sit at the end of its line. */
export default function SectionLabel({ title, role = 'heading', style, children }) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="captionStrong" color="textMuted" role={role} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
