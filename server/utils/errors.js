// Every expected error: its HTTP status and the default message that the user sees.
const ERROR_DEFINITIONS = {
  validation_failed: [400, 'Please check what you entered.'],
  invalid_credentials: [401, "That e-mail or password isn't right."],
  unauthorized: [401, 'Your session has ended. Please sign in again.'],
  not_activated: [403, 'Account not activated'],
  not_found: [404, "We couldn't find that."],
  formula_not_available: [404, 'Formula not available'],
  cart_changed: [409, 'Your cart has changed. Check it, then try again.'],
  prices_changed: [409, 'Prices updated'],
  points_cost_changed: [409, 'The points for this gift have changed. Check the new total.'],
  not_cancellable: [409, 'This order can no longer be cancelled. Please call your sales office.'],
  payload_too_large: [413, "That's too much to send at once."],
  address_limit: [422, 'You can keep up to 50 addresses. Delete one to add another.'],
  cart_empty: [422, 'Your cart is empty.'],
  idempotency_key_reused: [422, 'This was already placed.'],
  item_unavailable: [422, 'That item is no longer available.'],
  line_limit: [422, 'A cart holds up to 100 lines. Place this order or remove a line first.'],
  not_enough_points: [422, 'Not enough points'],
  out_of_stock: [422, 'Out of stock'],
  quantity_limit: [422, 'Each line takes 1 to 999 packs.'],
  rate_limited: [429, 'Too many attempts. Please try again in 15 minutes.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  service_unavailable: [503, 'Tintwell is busy just now. Please try again in a moment.'],
};

class ApiError extends Error {
  constructor(code, { message, data, errors, cause } = {}) {
    const [status, defaultMessage] = ERROR_DEFINITIONS[code];
    super(message ?? defaultMessage, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.data = data;
    this.errors = errors;
  }

  toJSON() {
    const { code, message, errors, data } = this;
    return { success: false, code, message, errors, data };
  }
}

/** @param {{ field: string, message: string }[]} errors */
function createValidationError(errors) {
  return new ApiError('validation_failed', { message: errors[0].message, errors });
}

function createNotFoundError(resourceName) {
  return new ApiError('not_found', { message: `We couldn't find that ${resourceName}.` });
}

module.exports = { ApiError, createValidationError, createNotFoundError };
