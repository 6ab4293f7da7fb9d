const { isDeepStrictEqual } = require('node:util');

/** The part of a priced item that a saved formula keeps: everything but prices. */
function buildRecipe(item) {
  const { shadeCode, shadeName, shadeHex, productName, baseName, volumeMl, formula } = item;
  return { shadeCode, shadeName, shadeHex, productName, baseName, volumeMl, lines: formula.lines };
}

function getComposition({ baseName, lines }) {
  return { baseName, amounts: new Map(lines.map((line) => [line.colorantCode, line.mlPerLitre])) };
}

/** Compares a saved recipe with today's item, which is undefined after a catalogue deletion. */
function compareRecipe(recipe, item) {
  const isAvailable = item?.isAvailable ?? false;
  const isChanged =
    isAvailable && !isDeepStrictEqual(getComposition(recipe), getComposition(buildRecipe(item)));
  return { isAvailable, isChanged };
}

module.exports = { buildRecipe, compareRecipe };
