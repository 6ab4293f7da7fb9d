const MAX_LISTED_ERROR_COUNT = 200;

/** A cell that its column's type refuses. The message follows the cell's row, column and value. */
class CellError extends Error {}

/** A refused file. `rowErrors` has `{ rowNumber, heading, value, message }` items, in row order. */
class ImportError extends Error {
  constructor(message, rowErrors = []) {
    super(message);
    this.rowErrors = rowErrors;
  }
}

/** Throws one ImportError for all `results`. Each has its first `errors` and its `errorCount`. */
function assertNoRowErrors(results) {
  const errorCount = results.reduce((sum, result) => sum + result.errorCount, 0);
  if (errorCount === 0) return;
  const rowErrors = results
    .flatMap((result) => result.errors)
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .slice(0, MAX_LISTED_ERROR_COUNT);
  const total = `The file has ${errorCount} ${errorCount === 1 ? 'error' : 'errors'}.`;
  const truncation = errorCount > rowErrors.length ? ` The first ${rowErrors.length} follow.` : '';
  throw new ImportError(total + truncation, rowErrors);
}

module.exports = { MAX_LISTED_ERROR_COUNT, CellError, ImportError, assertNoRowErrors };
