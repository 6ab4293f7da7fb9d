import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../../store/preferencesSlice';
import { getErrorMessage } from '../../utils/errors';
import Banner from '../Banner';
import SkeletonCards from '../SkeletonCards';
import TextButton from '../TextButton';
import PriceCard from './PriceCard';
import PriceStatus from './PriceStatus';
import RecipeCard from './RecipeCard';
import RecipeComparison from './RecipeComparison';
import ZeroAmountBanner from './ZeroAmountBanner';

/** The recipe and the price in each status of `useFormula`. */
export default function FormulaResult({ formulaState, packCount, changedSavedFormula }) {
  const { arePricesHidden } = useSelector(selectPreferences);
  const { status, formula, previousFormula, liveFormula, checkedAt, error, refetch } = formulaState;
  const shownFormula = formula ?? previousFormula;

  const errorBanner = status === 'error' && (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={formula ? "Couldn't check the price" : "Couldn't load the formula"}
      message={getErrorMessage(error)}
    >
      <TextButton title="Try again" color="danger" onPress={() => refetch()} />
    </Banner>
  );

  if (status === 'withdrawn') {
    return (
      <Banner
        tone="accent"
        icon="flask-outline"
        title="Formula not available"
        message="It has been withdrawn for this product or pack size. Choose another."
      />
    );
  }
  if (!shownFormula && status === 'error') return errorBanner;
  if (!shownFormula && status === 'offline') {
    return (
      <Banner
        tone="neutral"
        icon="flask-outline"
        message="The formula appears here once you're connected."
      />
    );
  }
  if (!shownFormula) {
    return (
      <View accessible role="progressbar" aria-label="Loading the formula">
        <SkeletonCards count={2} lineCount={5} />
      </View>
    );
  }

  const cardProps = { packCount, isPending: !formula };
  return (
    <>
      {errorBanner}
      {changedSavedFormula ? (
        <RecipeComparison
          formula={shownFormula}
          savedFormula={changedSavedFormula}
          {...cardProps}
        />
      ) : (
        <RecipeCard recipe={shownFormula} {...cardProps} />
      )}
      <ZeroAmountBanner lines={shownFormula.lines} />
      {!arePricesHidden && (
        <>
          <PriceCard liveFormula={liveFormula} />
          <PriceStatus status={status} checkedAt={checkedAt} />
        </>
      )}
    </>
  );
}
