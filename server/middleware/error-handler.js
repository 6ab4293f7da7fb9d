const { isDatabaseUnavailableError } = require('../config/database');
const { ApiError, createValidationError } = require('../utils/errors');
const { MALFORMED_MESSAGE } = require('./validate');

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser set a 4xx status on errors that the request caused.
  if (error.status === 413) return new ApiError('payload_too_large');
  if (error.status >= 400 && error.status < 500) {
    return createValidationError([{ field: 'request', message: MALFORMED_MESSAGE }]);
  }
  return new ApiError(isDatabaseUnavailableError(error) ? 'service_unavailable' : 'internal_error');
}

function createErrorHandler({ logger }) {
  return (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) logger.error(`${req.method} ${req.path} failed: ${error.stack}`);
    res.status(apiError.status).json(apiError);
  };
}

module.exports = { createErrorHandler };
