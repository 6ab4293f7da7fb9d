const { isDatabaseUnavailableError } = require('../config/database');
const { ApiError, createValidationError } = require('../utils/errors');
const { MALFORMED_MESSAGE } = require('./validate');

// The operator deleted a row between the request's read and its write. A retry sees the deletion.
const FOREIGN_KEY_VIOLATION = '23503';

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser set a 4xx status on errors that the request caused.
  if (error.status === 413) return new ApiError('payload_too_large');
  if (error.status >= 400 && error.status < 500) {
    return createValidationError([{ field: 'request', message: MALFORMED_MESSAGE }]);
  }
  const isTransient = isDatabaseUnavailableError(error) || error.code === FOREIGN_KEY_VIOLATION;
  return new ApiError(isTransient ? 'service_unavailable' : 'internal_error', { cause: error });
}

function createErrorHandler({ logger }) {
  return (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error(`${req.method} ${req.path} failed: ${(apiError.cause ?? apiError).stack}`);
    }
    res.status(apiError.status).json(apiError);
  };
}

module.exports = { createErrorHandler };
