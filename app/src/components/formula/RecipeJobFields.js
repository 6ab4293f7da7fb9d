import { createTextRules } from '../../utils/formRules';
import { formatRecipePack, formatRecipeShade } from '../../utils/recipes';
import Card from '../Card';
import ListRow from '../ListRow';
import Swatch from '../Swatch';
import TextField from '../TextField';

/** What is being saved or printed, and the form's `jobLabel` field. */
export default function RecipeJobFields({ recipe, control, onSubmitEditing }) {
  return (
    <>
      <Card>
        <ListRow
          leading={<Swatch hex={recipe.shadeHex} size={48} />}
          title={formatRecipeShade(recipe)}
          subtitle={formatRecipePack(recipe)}
        />
      </Card>
      <TextField
        control={control}
        name="jobLabel"
        rules={createTextRules()}
        label="Customer or job (optional)"
        placeholder="Mrs Rao, bedroom"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
