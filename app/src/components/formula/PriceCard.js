import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AmountRow from '../AmountRow';
import Card from '../Card';
import Divider from '../Divider';

/** Without `liveFormula` the card keeps its size and shows no figure. */
export default function PriceCard({ liveFormula }) {
  const { formatCurrency } = useFormatters();

  function renderRow(title, amount, variant) {
    return (
      <AmountRow
        title={title}
        value={amount ? formatCurrency(amount) : '–'}
        valueColor={amount ? 'text' : 'textMuted'}
        variant={variant}
      />
    );
  }

  return (
    <Card isPadded style={styles.card}>
      {renderRow('Base price', liveFormula?.basePrice)}
      {renderRow('Colorant cost', liveFormula?.colorantCost)}
      <Divider />
      {renderRow('Unit price', liveFormula?.unitPrice, 'strong')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
