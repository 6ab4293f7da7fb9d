import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import SectionLabel from './SectionLabel';

/** A labelled group. `action` sits at the end of the label's line. */
export default function Section({ title, action, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <SectionLabel title={title}>{action}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
