import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import Card from '../Card';

/** A card that is one choice of a group. Its selection outline does not change its size. */
export default function OptionCard({ isSelected, style, ...cardProps }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  selected: { borderColor: colors.primary },
});
