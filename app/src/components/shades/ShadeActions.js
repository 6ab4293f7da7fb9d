import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useWindowSize } from '../../hooks/useWindowSize';
import Button from '../Button';

export default function ShadeActions({ hasFormula, onVisualize, onGenerateFormula }) {
  const isOffline = useIsOffline();
  const { isNarrow } = useWindowSize();
  return (
    <View style={styles.row}>
      <Button
        title="Visualize"
        variant="secondary"
        onPress={onVisualize}
        style={styles.secondary}
      />
      <Button
        title="Generate formula"
        icon={isNarrow ? undefined : 'flask-outline'}
        isDisabled={!hasFormula || isOffline}
        onPress={onGenerateFormula}
        style={styles.primary}
      />
    </View>
  );
}

// With large text the buttons wrap, and each then fills its own line.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8 },
});
