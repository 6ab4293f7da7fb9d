import { MAX_TEXT_LENGTH } from '../constants/limits';

/** Counts code points after trimming, as the API does. */
export function countCharacters(text) {
  return [...text.trim().normalize()].length;
}

/** react-hook-form rules for a text field. Without `requiredMessage` the field is optional. */
export function createTextRules({ requiredMessage, maxLength = MAX_TEXT_LENGTH } = {}) {
  return {
    validate: {
      required: (text) => !requiredMessage || countCharacters(text) > 0 || requiredMessage,
      maxLength: (text) =>
        countCharacters(text) <= maxLength || `Use ${maxLength} characters or fewer.`,
    },
  };
}
