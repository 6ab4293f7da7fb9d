// In every Indic script's Unicode block, the digits 0 to 9 have code points that end in 6 to F.
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0966-\u0d6f]/gu;

/** Converts digits such as Devanagari "४", which a regional number pad types, to ASCII. */
export function normalizeDigits(text) {
  return text.replace(INDIC_DIGIT_PATTERN, (digit) => (digit.codePointAt(0) % 16) - 6);
}
