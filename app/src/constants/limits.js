// The API enforces the same limits.
export const MAX_LINE_QUANTITY = 999;
export const MAX_CART_LINE_COUNT = 100;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SCHEME_NAME_LENGTH = 40;
export const MAX_ADDRESS_COUNT = 50;
