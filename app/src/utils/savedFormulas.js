import { joinDetails } from './format';
import { formatRecipeShade } from './recipes';
import { normalizeSearchText } from './searchText';

export function getSavedFormulaTitle({ label, recipe }) {
  return label ?? formatRecipeShade(recipe);
}

/** The params that open a saved formula on the Formula screen. */
export function getFormulaParams({ id, shadeId, productId, packSizeId }) {
  return { shadeId, productId, packSizeId, savedFormulaId: id };
}

/** Keeps the saved formulas whose label, shade or product holds every word of `searchText`. */
export function searchSavedFormulas(savedFormulas, searchText) {
  const terms = searchText
    .split(/[\s,]+/)
    .map(normalizeSearchText)
    .filter(Boolean);
  if (terms.length === 0) return savedFormulas;
  return savedFormulas.filter(({ label, recipe }) => {
    const searchKey = normalizeSearchText(
      joinDetails(label, recipe.shadeName, recipe.shadeCode, recipe.productName),
    );
    return terms.every((term) => searchKey.includes(term));
  });
}
