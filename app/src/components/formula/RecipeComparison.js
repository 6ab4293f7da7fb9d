import { formatFullDate } from '../../utils/dates';
import { formatVolume, joinDetails } from '../../utils/format';
import Section from '../Section';
import Tag from '../Tag';
import RecipeCard from './RecipeCard';

/** Today's recipe above the one that was saved. */
export default function RecipeComparison({ formula, savedFormula, packCount, isPending }) {
  const { recipe, createdAt } = savedFormula;
  return (
    <>
      <Section
        title={joinDetails("Today's recipe", formatVolume(formula.volumeMl))}
        action={<Tag title="Orders get this" tone="success" icon="checkmark" />}
      >
        <RecipeCard recipe={formula} packCount={packCount} isPending={isPending} />
      </Section>
      <Section
        title={joinDetails(
          `As saved on ${formatFullDate(createdAt)}`,
          formatVolume(recipe.volumeMl),
        )}
      >
        <RecipeCard recipe={recipe} packCount={packCount} />
      </Section>
    </>
  );
}
