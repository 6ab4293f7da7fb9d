import { useDispatch, useSelector } from 'react-redux';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';
import CartButton from '../CartButton';
import IconButton from '../IconButton';
import StackHeader from '../StackHeader';

export default function FormulaHeader({ hasRecipe, onTinLabelPress }) {
  const dispatch = useDispatch();
  const { arePricesHidden } = useSelector(selectPreferences);
  return (
    <StackHeader title="Formula">
      <IconButton
        icon={arePricesHidden ? 'eye-off' : 'eye-outline'}
        color={arePricesHidden ? 'primary' : 'text'}
        label={arePricesHidden ? 'Show prices' : 'Hide prices'}
        onPress={() => dispatch(updatePreferences({ arePricesHidden: !arePricesHidden }))}
      />
      <IconButton
        icon="print-outline"
        label="Tin label"
        isDisabled={!hasRecipe}
        onPress={onTinLabelPress}
      />
      <CartButton />
    </StackHeader>
  );
}
