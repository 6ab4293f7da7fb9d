import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../constants/theme';
import { useAddTintedPacks } from '../../hooks/useAddTintedPacks';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { selectPreferences, updatePreferences } from '../../store/preferencesSlice';
import { findCheapestPackMix } from '../../utils/packMix';
import {
  QUANTITY_UNITS,
  calculateRequiredMl,
  describeCoverage,
  validateQuantity,
} from '../../utils/paintQuantity';
import AppText from '../AppText';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import OfflineBanner from '../OfflineBanner';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import Stepper from '../Stepper';
import TextField from '../TextField';
import PackMixCard from './PackMixCard';

const MAX_COAT_COUNT = 5;
const FORM_OPTIONS = {
  defaultValues: { quantityText: '', coatCount: 2 },
  mode: 'onChange',
  // The delay, in ms, lets "0" become "0.5" without an error in between.
  delayError: 800,
};
const UNIT_OPTIONS = Object.entries(QUANTITY_UNITS).map(([value, { title }]) => ({ value, title }));

/** `packPrices` is undefined while there is no live price. */
export default function PaintCalculatorSheet({ shadeId, product, packPrices, onClose }) {
  const dispatch = useDispatch();
  const { areaUnit } = useSelector(selectPreferences);
  const { addPacks, isAdding, error } = useAddTintedPacks(shadeId);
  const { control, handleSubmit, clearErrors } = useForm(FORM_OPTIONS);
  const { field: coatCountField } = useController({ control, name: 'coatCount' });
  const quantityText = useWatch({ control, name: 'quantityText' });

  const { coverageSqMPerLitre } = product;
  const unit = coverageSqMPerLitre ? areaUnit : 'litres';
  const isArea = unit !== 'litres';
  const options = { unit, coatCount: coatCountField.value, coverageSqMPerLitre };
  const requiredMl = calculateRequiredMl(quantityText, options);
  const isValid = validateQuantity(quantityText, options) === true;
  const mix = isValid && packPrices ? findCheapestPackMix(packPrices, requiredMl) : null;

  const submitForm = useFormSubmit(handleSubmit, async () => {
    await addPacks(mix.lines);
    onClose();
  });

  function changeUnit(nextUnit) {
    dispatch(updatePreferences({ areaUnit: nextUnit }));
    clearErrors();
  }

  return (
    <Sheet
      title="How much paint?"
      isBusy={isAdding}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            title="Add mix to cart"
            isLoading={isAdding}
            isDisabled={!packPrices}
            onPress={submitForm}
          />
        </>
      }
    >
      <OfflineBanner message="Connect to price the packs." />
      {Boolean(coverageSqMPerLitre) && (
        <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
      )}
      <View style={styles.fields}>
        <TextField
          control={control}
          name="quantityText"
          rules={{ validate: (text) => validateQuantity(text, options) }}
          label={isArea ? `Area in ${QUANTITY_UNITS[unit].title}` : 'Litres needed'}
          inputMode="decimal"
          enterKeyHint="done"
          autoComplete="off"
          autoFocus
          style={styles.quantity}
        />
        {isArea && (
          <Section title="Coats" style={styles.coats}>
            <Stepper
              label="Coats"
              value={coatCountField.value}
              max={MAX_COAT_COUNT}
              onChange={coatCountField.onChange}
            />
          </Section>
        )}
      </View>
      <PackMixCard
        requiredMl={requiredMl}
        mix={mix}
        hint={
          isValid
            ? 'The mix appears once the price has been checked.'
            : `Enter the ${isArea ? 'area' : 'litres'} to see the cheapest mix of packs.`
        }
      />
      <AppText variant="caption" color="textMuted">
        {describeCoverage(product, unit)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  quantity: { flex: 1 },
  coats: { gap: spacing.md },
});
