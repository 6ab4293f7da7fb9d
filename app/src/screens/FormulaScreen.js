import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import FormulaContent from '../components/formula/FormulaContent';
import FormulaFallback from '../components/formula/FormulaFallback';
import FormulaFooter from '../components/formula/FormulaFooter';
import FormulaHeader from '../components/formula/FormulaHeader';
import PaintCalculatorSheet from '../components/formula/PaintCalculatorSheet';
import SaveFormulaSheet from '../components/formula/SaveFormulaSheet';
import TinLabelSheet from '../components/formula/TinLabelSheet';
import Screen from '../components/Screen';
import { useToast } from '../context/ToastContext';
import { useAddTintedPacks } from '../hooks/useAddTintedPacks';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useFormula } from '../hooks/useFormula';
import { useFormulaSelection } from '../hooks/useFormulaSelection';
import { useJobForm } from '../hooks/useJobForm';
import { useSavedFormula } from '../hooks/useSavedFormulas';
import { useShade } from '../hooks/useShade';
import { getErrorMessage } from '../utils/errors';
import { buildRecipe } from '../utils/recipes';

/** Params: `shadeId`, and optionally `productId`, `packSizeId` and `savedFormulaId`. */
export default function FormulaScreen({ route }) {
  const { shadeId, savedFormulaId } = route.params;
  const showToast = useToast();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const shadeQuery = useShade(shadeId);
  const shade = shadeQuery.data;
  const selection = useFormulaSelection(shade, route.params);
  const { product, packSize } = selection;
  const hasProduct = Boolean(shade && product);

  const formulaIds = { shadeId, productId: product?.id, packSizeId: packSize?.id };
  const formulaState = useFormula(formulaIds);
  const { formula, liveFormula } = formulaState;
  const recipe = hasProduct && formula ? buildRecipe({ shade, product, formula }) : null;

  const { data: savedFormula } = useSavedFormula(savedFormulaId);
  const jobForm = useJobForm(savedFormula);

  const { control, handleSubmit } = useForm({ defaultValues: { packCount: 1 } });
  const { field: packCountField } = useController({ control, name: 'packCount' });
  const { addPacks, isAdding } = useAddTintedPacks(shadeId);
  const addToCart = useFormSubmit(handleSubmit, async ({ packCount }) => {
    selection.storeAsLastUsed();
    try {
      await addPacks([{ packSizeId: packSize.id, quantity: packCount }]);
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  });

  return (
    <Screen
      header={
        <FormulaHeader
          hasRecipe={Boolean(recipe)}
          onTinLabelPress={() => setOpenSheetName('tinLabel')}
        />
      }
      offlineMessage="Connect to see the price and add to the cart."
      footer={
        hasProduct && (
          <FormulaFooter
            formulaState={formulaState}
            packCount={packCountField.value}
            isAdding={isAdding}
            onSave={() => setOpenSheetName('save')}
            onAdd={addToCart}
          />
        )
      }
    >
      {hasProduct ? (
        <FormulaContent
          shade={shade}
          selection={selection}
          formulaState={formulaState}
          packCountField={packCountField}
          savedFormula={savedFormula}
          onCalculatorPress={() => setOpenSheetName('calculator')}
        />
      ) : (
        <FormulaFallback shadeQuery={shadeQuery} savedFormula={savedFormula} />
      )}
      {recipe && openSheetName === 'save' && (
        <SaveFormulaSheet
          formulaIds={formulaIds}
          recipe={recipe}
          jobForm={jobForm}
          onClose={closeSheet}
        />
      )}
      {recipe && openSheetName === 'tinLabel' && (
        <TinLabelSheet recipe={recipe} jobForm={jobForm} onClose={closeSheet} />
      )}
      {recipe && openSheetName === 'calculator' && (
        <PaintCalculatorSheet
          shadeId={shadeId}
          product={product}
          packPrices={liveFormula?.packPrices}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
