import { Big } from 'big.js';
import { normalizeDigits } from './digits';

const ML_PER_LITRE = 1000;
const MAX_REQUIRED_ML = 10000 * ML_PER_LITRE;

/** `suffixPattern` matches the unit when it is typed or pasted after the number. */
export const QUANTITY_UNITS = {
  sqFt: { title: 'sq ft', squareMetres: '0.09290304', suffixPattern: /(sq\.?ft\.?|sft|ft2)$/ },
  sqM: { title: 'm²', squareMetres: '1', suffixPattern: /(sq\.?m\.?|m2)$/ },
  litres: { title: 'Litres', suffixPattern: /(l|ltrs?|litres?)$/ },
};

// Western or Indian digit grouping: "120,000" or "1,20,000". Any other comma is a decimal comma.
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Returns the positive number in `text` as a decimal string, or null. */
function parseQuantity(text, unit) {
  const numberText = normalizeDigits(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(QUANTITY_UNITS[unit].suffixPattern, '');
  const decimalText = numberText.replace(/,/g, GROUPED_NUMBER_PATTERN.test(numberText) ? '' : '.');
  return DECIMAL_PATTERN.test(decimalText) && Big(decimalText).gt(0) ? decimalText : null;
}

/**
 * The paint for the typed `text`, or null unless it is a positive number. An area gives an estimate,
 * which is rounded up to 0.1 L.
 */
export function calculateRequiredMl(text, { unit, coatCount, coverageSqMPerLitre }) {
  const quantity = parseQuantity(text, unit);
  if (quantity === null) return null;
  const { squareMetres } = QUANTITY_UNITS[unit];
  const litres = squareMetres
    ? Big(quantity)
        .times(squareMetres)
        .times(coatCount)
        .div(coverageSqMPerLitre)
        .round(1, Big.roundUp)
    : Big(quantity);
  return litres.times(ML_PER_LITRE).round(0, Big.roundUp).toNumber();
}

/** A react-hook-form validator: returns true, or the message for the field. */
export function validateQuantity(text, options) {
  const requiredMl = calculateRequiredMl(text, options);
  if (requiredMl === null) return 'Enter a number above 0, such as 450 or 12.5.';
  return requiredMl <= MAX_REQUIRED_ML || "That's more than 10,000 litres. Check the number.";
}

/** States the coverage in the chosen unit of area, or in m² when the dealer enters litres. */
export function describeCoverage({ name, coverageSqMPerLitre }, unit) {
  if (!coverageSqMPerLitre) return `${name} has no coverage figure, so enter the litres you need.`;
  const { title, squareMetres } = QUANTITY_UNITS[unit === 'litres' ? 'sqM' : unit];
  const coverage = Big(coverageSqMPerLitre).div(squareMetres).prec(3);
  return `A litre of ${name} covers about ${coverage} ${title} in one coat. Rough or bare surfaces take more.`;
}
