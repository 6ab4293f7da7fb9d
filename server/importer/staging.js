const { pipeline } = require('node:stream/promises');
const Papa = require('papaparse');
const { from: copyFrom } = require('pg-copy-streams');
const { readRowBatches } = require('./csv-reader');
const { MAX_LISTED_ERROR_COUNT } = require('./errors');

/**
 * Streams the file into the temporary table staged_rows. Returns `rowCount`, the first cell
 * `errors` and their `errorCount`.
 */
async function stageRows(client, { kind, filePath, header, parseRow, onProgress }) {
  const definitions = kind.columns.map((column) => `${column.name} ${column.type.sqlType}`);
  const keyNames = kind.columns.filter((column) => column.isKey).map((column) => column.name);
  const result = { rowCount: 0, errors: [], errorCount: 0 };

  async function* generateCsv() {
    for await (const batch of readRowBatches(filePath, header)) {
      const rows = batch.map(parseRow).filter(Boolean);
      const batchErrors = rows.flatMap((row) => row.errors);
      result.rowCount += rows.length;
      result.errorCount += batchErrors.length;
      result.errors = result.errors.concat(batchErrors).slice(0, MAX_LISTED_ERROR_COUNT);
      onProgress(`Read ${result.rowCount} rows`);

      // A row with an error is staged if its key is valid, so one run reports its other errors too.
      const records = rows
        .filter(({ values }) => keyNames.every((name) => name in values))
        .map(({ rowNumber, values, errors }) => [
          rowNumber,
          errors.length > 0,
          ...kind.columns.map((column) => values[column.name]),
        ]);
      if (records.length > 0) yield `${Papa.unparse(records, { newline: '\n' })}\n`;
    }
  }

  await client.query(
    `CREATE TEMPORARY TABLE staged_rows (row_number integer, has_error boolean, ${definitions})
     ON COMMIT DROP`,
  );
  await pipeline(
    generateCsv,
    client.query(
      copyFrom(`COPY staged_rows FROM STDIN (FORMAT csv, FORCE_NOT_NULL (${keyNames}))`),
    ),
  );
  await client.query('ANALYZE staged_rows');
  return result;
}

module.exports = { stageRows };
