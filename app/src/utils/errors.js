const CONNECTION_MESSAGE = "We couldn't reach Tintwell. Check your connection and try again.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `status` is undefined without a response, and `body` without the API's envelope. */
export class ApiError extends Error {
  constructor(message, { status, body } = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code;
    this.userMessage = body?.message;
    this.fieldErrors = body?.errors ?? [];
    this.data = body?.data;
  }
}

/** True when the API rejected the request, so it changed nothing. Any other failure may have. */
export function isRejection(error) {
  return error instanceof ApiError && error.code !== undefined && error.status < 500;
}

/** The wording of any error for the user. */
export function getErrorMessage(error) {
  if (!(error instanceof ApiError)) return UNEXPECTED_MESSAGE;
  return error.userMessage ?? CONNECTION_MESSAGE;
}
