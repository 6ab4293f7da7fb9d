import { formatRecipeShade } from './recipes';
import { filterBySearchTerms } from './searchText';

export function getSavedFormulaTitle({ label, recipe }) {
  return label ?? formatRecipeShade(recipe);
}

/** The params that open a saved formula on the Formula screen. */
export function getFormulaParams({ id, shadeId, productId, packSizeId }) {
  return { shadeId, productId, packSizeId, savedFormulaId: id };
}

export function searchSavedFormulas(savedFormulas, searchText) {
  return filterBySearchTerms(savedFormulas, searchText, ({ label, recipe }) => [
    label,
    recipe.shadeName,
    recipe.shadeCode,
    recipe.productName,
  ]);
}
