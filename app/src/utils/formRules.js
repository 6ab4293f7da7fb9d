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

export const EMAIL_RULES = {
  validate: {
    ...createTextRules({ requiredMessage: 'Enter your e-mail.' }).validate,
    format: (text) =>
      /^[^@\s]+@[^@\s]+$/.test(text.trim()) || 'Enter an e-mail such as you@yourfirm.com.',
  },
};

const MIN_PHONE_DIGIT_COUNT = 6;

export const PHONE_RULES = {
  validate: {
    ...createTextRules().validate,
    digitCount: (text) =>
      text.match(/\p{Nd}/gu)?.length >= MIN_PHONE_DIGIT_COUNT ||
      `Enter a phone number with at least ${MIN_PHONE_DIGIT_COUNT} digits.`,
  },
};
