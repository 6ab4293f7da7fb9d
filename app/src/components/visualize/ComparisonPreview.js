import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import ComparisonPanel from './ComparisonPanel';

const SIDE_LABELS = { left: 'Left', right: 'Right' };

/** The room twice, with each side's shade on `zone`. */
export default function ComparisonPreview({ scheme, zone, comparison, onSideChange }) {
  return (
    <View role="radiogroup" aria-label="Side to paint" style={styles.row}>
      {Object.entries(SIDE_LABELS).map(([side, label]) => (
        <ComparisonPanel
          key={side}
          label={label}
          scheme={scheme}
          zone={zone}
          shade={comparison[side]}
          isSelected={side === comparison.activeSide}
          onPress={() => onSideChange(side)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
