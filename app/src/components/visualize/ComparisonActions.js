import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import Button from '../Button';

export default function ComparisonActions({ comparison, onKeep }) {
  return (
    <View style={styles.row}>
      {['left', 'right'].map((side) => (
        <Button
          key={side}
          title={`Keep ${side}`}
          isDisabled={!comparison[side]}
          onPress={() => onKeep(side)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
