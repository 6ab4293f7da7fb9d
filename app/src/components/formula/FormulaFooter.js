import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectPreferences } from '../../store/preferencesSlice';
import { calculateLineTotal } from '../../utils/cartLines';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Skeleton from '../Skeleton';
import Tag from '../Tag';

export default function FormulaFooter({ formulaState, packCount, isAdding, onSave, onAdd }) {
  const { formatCount, formatCurrency } = useFormatters();
  const { arePricesHidden } = useSelector(selectPreferences);
  const { status, liveFormula } = formulaState;
  const amountVariant = useWindowSize().isNarrow ? 'heading' : 'amount';

  function renderTotal() {
    if (arePricesHidden) return <Tag title="Prices hidden" tone="neutral" icon="eye-off" />;
    if (status === 'loading') return <Skeleton width={104} height={24} />;
    if (!liveFormula)
      return (
        <AppText variant={amountVariant} color="textMuted">
          –
        </AppText>
      );
    const total = calculateLineTotal({ unitPrice: liveFormula.unitPrice, quantity: packCount });
    return (
      <AppText variant={amountVariant} isNumeric>
        {formatCurrency(total)}
      </AppText>
    );
  }

  return (
    <>
      <View accessible style={styles.total}>
        <View style={styles.totalTitle}>
          <AppText variant="bodyStrong">Total for {formatCount(packCount, 'pack')}</AppText>
          <AppText variant="caption" color="textMuted">
            Before tax
          </AppText>
        </View>
        {renderTotal()}
      </View>
      <ButtonRow>
        <Button
          title="Save"
          icon="bookmark-outline"
          variant="secondary"
          isDisabled={!liveFormula}
          onPress={onSave}
        />
        <Button
          title="Add to cart"
          isLoading={isAdding}
          isDisabled={!liveFormula}
          onPress={onAdd}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  totalTitle: { flexGrow: 1, flexBasis: 96 },
});
