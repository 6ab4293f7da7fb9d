import { formatVolume, joinDetails } from './format';

/** Today's formula in the shape of a saved recipe, which has no prices. */
export function buildRecipe({ shade, product, formula }) {
  return {
    shadeCode: shade.code,
    shadeName: shade.name,
    shadeHex: shade.hex,
    productName: product.name,
    baseName: formula.baseName,
    volumeMl: formula.volumeMl,
    lines: formula.lines,
  };
}

/** "Sea Mist CO-214" */
export function formatRecipeShade({ shadeName, shadeCode }) {
  return `${shadeName} ${shadeCode}`;
}

/** "Interior Emulsion · Pastel base · 4 L" */
export function formatRecipePack({ productName, baseName, volumeMl }) {
  return joinDetails(productName, baseName, formatVolume(volumeMl));
}

function serializeComposition({ baseName, lines }) {
  const amounts = lines.map((line) => `${line.colorantCode} ${line.mlPerLitre}`);
  return JSON.stringify([baseName, amounts.sort()]);
}

/** Compares the base and the amounts per litre, so the pack sizes may differ. */
export function hasRecipeChanged(savedRecipe, currentRecipe) {
  return serializeComposition(savedRecipe) !== serializeComposition(currentRecipe);
}
