import { formatFullDate } from '../../utils/dates';
import { formatItemTitle } from '../../utils/format';
import Banner from '../Banner';
import Card from '../Card';
import RecipeCard from '../formula/RecipeCard';
import ShadeHeading from '../formula/ShadeHeading';
import ZeroAmountBanner from '../formula/ZeroAmountBanner';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Section from '../Section';

export default function SavedRecipeContent({ savedFormula }) {
  const { label, recipe, createdAt, isAvailable, isChanged } = savedFormula;

  return (
    <>
      <ShadeHeading hex={recipe.shadeHex} name={recipe.shadeName} details={recipe.shadeCode} />
      {!isAvailable && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          title="This formula has been withdrawn"
          message="It can't be ordered any more. Your recipe stays here as you saved it."
        />
      )}
      {isChanged && (
        <Banner
          tone="accent"
          icon="swap-horizontal"
          title="This formula has changed"
          message="This is the recipe as you saved it. An order gets today's recipe."
        />
      )}
      <Card hasDividers>
        {Boolean(label) && (
          <ListRow leading={<IconTile icon="person" />} title={label} subtitle="Customer or job" />
        )}
        <ListRow
          leading={<IconTile icon="color-fill" />}
          title={formatItemTitle(recipe)}
          subtitle="Product and pack size"
        />
      </Card>
      <Section title={`As saved on ${formatFullDate(createdAt)}`}>
        <RecipeCard recipe={recipe} />
      </Section>
      <ZeroAmountBanner lines={recipe.lines} />
    </>
  );
}
