const { header, matchedData, param, query, validationResult } = require('express-validator');
const { createValidationError } = require('../utils/errors');
const { CURSOR_PATTERN, MAX_PAGE_SIZE } = require('../utils/pagination');

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const MAX_TEXT_LENGTH = 200;
const MALFORMED_MESSAGE = "That request wasn't understood. Please try again.";

/** Runs express-validator chains and puts the validated fields, and no others, on `req.input`. */
function validateInput(...chains) {
  return async (req, res, next) => {
    // Express parses the query string again on every read of req.query.
    const locations = {
      body: req.body,
      headers: req.headers,
      params: req.params,
      query: req.query,
    };
    for (const chain of chains.flat()) await chain.run(locations);
    const errors = validationResult(locations).array({ onlyFirstError: true });
    if (errors.length > 0) {
      throw createValidationError(errors.map(({ path, msg }) => ({ field: path, message: msg })));
    }
    req.input = matchedData(locations, { includeOptionals: true });
    next();
  };
}

// express-validator's standard validators convert values to strings and accept arrays, so each
// check below tests the type first.

function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

function checkUuid(chain) {
  return chain.custom(isUuid).withMessage(MALFORMED_MESSAGE).bail().toLowerCase();
}

function checkInteger(chain) {
  return chain.custom(Number.isSafeInteger).withMessage('Enter a whole number.');
}

function checkBoolean(chain) {
  return chain.custom((value) => typeof value === 'boolean').withMessage(MALFORMED_MESSAGE);
}

function checkEnum(chain, allowedValues) {
  return chain.custom((value) => allowedValues.includes(value)).withMessage(MALFORMED_MESSAGE);
}

function checkStorableText(chain, maxLength) {
  return (
    chain
      .isString()
      .bail()
      // PostgreSQL stores neither NUL nor unpaired surrogates.
      .custom((text) => !text.includes('\0') && text.isWellFormed())
      .withMessage("That has a character we can't store. Please retype it.")
      .customSanitizer((text) => text.trim().normalize())
      .custom((text) => [...text].length <= maxLength)
      .withMessage(`Use ${maxLength} characters or fewer.`)
  );
}

/** Trimmed text. The chain's own message is the one for a missing or blank value. */
function checkText(chain, maxLength = MAX_TEXT_LENGTH) {
  return checkStorableText(chain, maxLength).notEmpty();
}

/** Trimmed text, where blank means null. */
function checkOptionalText(chain, maxLength = MAX_TEXT_LENGTH) {
  return checkStorableText(chain.optional({ values: 'null' }), maxLength).customSanitizer(
    (text) => text || null,
  );
}

const ID_CHECK = checkUuid(param('id'));

const IDEMPOTENCY_KEY_CHECK = checkText(header('idempotency-key', MALFORMED_MESSAGE));

const PAGE_CHECKS = [
  query('cursor', MALFORMED_MESSAGE).optional().isString().bail().matches(CURSOR_PATTERN),
  query('limit', MALFORMED_MESSAGE)
    .optional()
    .isString()
    .bail()
    .isInt({ min: 1, max: MAX_PAGE_SIZE })
    .toInt(),
];

module.exports = {
  ID_CHECK,
  IDEMPOTENCY_KEY_CHECK,
  MALFORMED_MESSAGE,
  PAGE_CHECKS,
  validateInput,
  isUuid,
  checkUuid,
  checkInteger,
  checkBoolean,
  checkEnum,
  checkText,
  checkOptionalText,
};
