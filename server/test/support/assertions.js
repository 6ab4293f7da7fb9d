const assert = require('node:assert/strict');

/** Fails unless `actual` has each of `expectedFields`. It may have others. */
function assertFields(actual, expectedFields) {
  const entries = Object.keys(expectedFields).map((field) => [field, actual[field]]);
  assert.deepEqual(Object.fromEntries(entries), expectedFields);
}

/** Fails unless the rows' values of `field` are `expectedValues`, in that order. */
function assertColumn(rows, field, expectedValues) {
  const values = rows.map((row) => row[field]);
  assert.deepEqual(values, expectedValues);
}

function assertApiError(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

function assertInvalidFields(response, fields) {
  assertApiError(response, 400, 'validation_failed');
  assertColumn(response.body.errors, 'field', fields);
}

/** `expectedCounts` maps each HTTP status to its number of responses. */
function assertStatusCounts(responses, expectedCounts) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  assert.deepEqual(counts, expectedCounts);
}

module.exports = {
  assertFields,
  assertColumn,
  assertApiError,
  assertInvalidFields,
  assertStatusCounts,
};
