// All rounding of money and colorant amounts. Decimals enter and leave as strings.
const Big = require('big.js');

const LITRES_PER_ML = new Big('0.001');

function roundToHundredths(decimal) {
  return decimal.toFixed(2, Big.roundHalfUp);
}

function sumDecimals(decimals) {
  return decimals.reduce((sum, decimal) => sum.plus(decimal), new Big(0));
}

/** Scales a formula to one pack and prices it. Without lines, the unit price is the base price. */
function priceFormula({ volumeMl, basePrice, lines }) {
  const litres = LITRES_PER_ML.times(volumeMl);
  const scaledLines = lines.map((line) => ({
    mlPerPack: roundToHundredths(litres.times(line.mlPerLitre)),
    ...line,
  }));
  const lineCosts = scaledLines.map((line) => new Big(line.mlPerPack).times(line.pricePerMl));
  const unitPrice = roundToHundredths(sumDecimals(lineCosts).plus(basePrice));
  return {
    lines: scaledLines.map(({ pricePerMl, ...line }) => line),
    colorantCost: roundToHundredths(new Big(unitPrice).minus(basePrice)),
    unitPrice,
  };
}

function calculateLineTotal({ unitPrice, quantity }) {
  return roundToHundredths(new Big(unitPrice).times(quantity));
}

/** Tax is rounded on each line's total, then summed. */
function calculateTotals(items) {
  let subtotal = new Big(0);
  let tax = new Big(0);
  for (const item of items) {
    const lineTotal = new Big(calculateLineTotal(item));
    subtotal = subtotal.plus(lineTotal);
    tax = tax.plus(roundToHundredths(lineTotal.times(item.taxRate)));
  }
  return {
    subtotal: roundToHundredths(subtotal),
    tax: roundToHundredths(tax),
    total: roundToHundredths(subtotal.plus(tax)),
  };
}

module.exports = { priceFormula, calculateLineTotal, calculateTotals };
