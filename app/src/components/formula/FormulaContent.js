import { formatVolume, joinDetails } from '../../utils/format';
import { hasRecipeChanged } from '../../utils/recipes';
import Banner from '../Banner';
import ScrollContent from '../ScrollContent';
import Section from '../Section';
import TextButton from '../TextButton';
import FormulaResult from './FormulaResult';
import PackPicker from './PackPicker';
import ProductChips from './ProductChips';
import SavedFormulaLink from './SavedFormulaLink';
import ShadeHeading from './ShadeHeading';

export default function FormulaContent({
  shade,
  selection,
  formulaState,
  packCountField,
  savedFormula,
  onCalculatorPress,
}) {
  const { product, packSize, isSubstitute } = selection;
  const shownFormula = formulaState.formula ?? formulaState.previousFormula;
  const isRecipeChanged =
    savedFormula &&
    savedFormula.productId === shownFormula?.productId &&
    hasRecipeChanged(savedFormula.recipe, shownFormula);

  return (
    <ScrollContent refetch={formulaState.refetch}>
      <ShadeHeading
        hex={shade.hex}
        name={shade.name}
        details={joinDetails(shade.code, shade.fanDeckName)}
      />
      {savedFormula && <SavedFormulaLink savedFormula={savedFormula} />}
      {isRecipeChanged && (
        <Banner
          tone="accent"
          icon="swap-horizontal"
          title="This formula has changed"
          message="An order gets today's recipe. To match paint you mixed before, tint by the saved one."
        />
      )}
      {isSubstitute && (
        <Banner
          tone="accent"
          icon="alert-circle-outline"
          title="No longer available"
          message={`That product or pack size has been withdrawn. This is ${product.name}, ${formatVolume(packSize.volumeMl)}, instead.`}
        />
      )}
      <Section
        title="Product"
        action={
          <TextButton
            title="How much paint?"
            icon="calculator-outline"
            isDisabled={!formulaState.liveFormula}
            onPress={onCalculatorPress}
          />
        }
      >
        <ProductChips products={shade.products} selection={selection} />
      </Section>
      <PackPicker products={shade.products} selection={selection} packCountField={packCountField} />
      <FormulaResult
        formulaState={formulaState}
        packCount={packCountField.value}
        changedSavedFormula={isRecipeChanged ? savedFormula : null}
      />
    </ScrollContent>
  );
}
