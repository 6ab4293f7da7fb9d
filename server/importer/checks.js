// A check compares staged rows with each other or with the catalogue. It names a file `column`, and
// its `sql` selects the row_number, value and message of each offending row.
const { buildStoredRowJoin } = require('./entities');
const { MAX_LISTED_ERROR_COUNT } = require('./errors');

/** Rows with the same key must not give `column` different values. */
function createConflictCheck(entity, column) {
  const sql = `
    SELECT row_number, value,
      format('Row %s has "%s" for the same ${entity.noun}.', first_row_number, first_value)
    FROM (
      SELECT row_number, ${column}::text AS value,
        first_value(row_number) OVER same_key AS first_row_number,
        first_value(${column}::text) OVER same_key AS first_value
      FROM staged_rows WHERE ${column} IS NOT NULL
      WINDOW same_key AS (PARTITION BY ${entity.keyColumns} ORDER BY row_number)
    ) keyed_rows
    WHERE value <> first_value`;
  return { column, sql };
}

/** A key that is not stored yet must have a value for `column` in one of its rows. */
function createNewRowCheck(entity, column) {
  const sql = `
    SELECT min(row_number), '', 'A new ${entity.noun} needs a value.'
    FROM staged_rows LEFT ${buildStoredRowJoin(entity, 'stored')}
    WHERE stored.id IS NULL
    GROUP BY ${entity.keyColumns}
    HAVING count(${column}) = 0 AND NOT bool_or(has_error)`;
  return { column, sql };
}

/** The key must be stored. The error is reported on its last column. */
function createReferenceCheck(entity) {
  const column = entity.keyColumns.at(-1);
  const qualifiers = entity.keyColumns
    .slice(0, -1)
    .map((name) => `format(' with ${name} "%s"', ${name})`);
  const messageParts = [`'There is no such ${entity.noun}'`, ...qualifiers, `'.'`];
  const sql = `
    SELECT row_number, ${column}, concat(${messageParts})
    FROM staged_rows LEFT ${buildStoredRowJoin(entity, 'stored')}
    WHERE stored.id IS NULL`;
  return { column, sql };
}

/** A new code must not be a stored code that a spreadsheet has stripped of its leading zeros. */
function createLeadingZeroCheck(entity) {
  const column = entity.keyColumns.at(-1);
  const conditions = entity.keyColumns.map(
    (name) =>
      `staged_rows.${name} = ${name === column ? `ltrim(padded.${name}, '0')` : `padded.${name}`}`,
  );
  const sql = `
    SELECT row_number, staged_rows.${column}, format(
      'It looks like the ${entity.noun} "%s" without its leading zeros. Format the column as Text.',
      padded.${column}
    )
    FROM staged_rows LEFT ${buildStoredRowJoin(entity, 'stored')}
    JOIN (${entity.storedKeysSql}) padded ON ${conditions.join(' AND ')}
    WHERE stored.id IS NULL AND padded.${column} ~ '^0[0-9]+$'`;
  return { column, sql };
}

/** Returns the check's first `errors` and its `errorCount`. */
async function runCheck(client, header, check) {
  const { rows } = await client.query(
    `SELECT *, count(*) OVER ()::integer AS "errorCount"
     FROM (${check.sql}) errors ("rowNumber", value, message)
     ORDER BY "rowNumber" LIMIT $1`,
    [MAX_LISTED_ERROR_COUNT],
  );
  const field = header.fields.find(({ column }) => column?.name === check.column);
  const heading = field?.heading ?? check.column;
  return {
    errors: rows.map(({ errorCount, ...error }) => ({ ...error, heading })),
    errorCount: rows[0]?.errorCount ?? 0,
  };
}

module.exports = {
  createConflictCheck,
  createNewRowCheck,
  createReferenceCheck,
  createLeadingZeroCheck,
  runCheck,
};
