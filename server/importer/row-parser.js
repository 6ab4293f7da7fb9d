const { cleanCell, createSpellingResolver } = require('./cell-text');
const { listCurrencyUnits } = require('./cell-types');
const { readRowBatches } = require('./csv-reader');
const { CellError } = require('./errors');
const { listValidSeparators } = require('./numbers');

/** Returns the decimal separator that all unambiguous numbers in the file use, if there is one. */
async function findDecimalSeparator(filePath, header) {
  const indexes = header.fields.flatMap(({ column }, index) =>
    column?.type.isNumber ? [index] : [],
  );
  const usedSeparators = new Set();
  for await (const rows of readRowBatches(filePath, header)) {
    for (const cell of rows.flatMap(({ cells }) => indexes.map((index) => cells[index]))) {
      const separators = listValidSeparators(cleanCell(cell));
      if (separators.length === 1) usedSeparators.add(separators[0]);
    }
  }
  return usedSeparators.size === 1 ? [...usedSeparators][0] : undefined;
}

async function loadSpellingResolver(client, { table, column }) {
  const { rows } = await client.query(
    `SELECT DISTINCT ${column} AS name FROM ${table} WHERE ${column} IS NOT NULL`,
  );
  return createSpellingResolver(rows.map((row) => row.name));
}

async function createCellParser(client, column, numberFormat) {
  const resolveSpelling =
    column.spelledAs && (await loadSpellingResolver(client, column.spelledAs));
  return function parseCell(text) {
    if (text === '') {
      if (column.isOptional || 'emptyValue' in column) return column.emptyValue;
      throw new CellError('It needs a value.');
    }
    const value = column.type.parse(text, numberFormat);
    return resolveSpelling ? resolveSpelling(value) : value;
  };
}

// An unquoted delimiter inside a value, as in 12,5, moves the rest of the row to the right.
function assertEmptyCell(text) {
  if (text !== '') {
    throw new CellError('Its column has no heading. A value before it may need quotes.');
  }
}

/**
 * Returns a function that converts a row to `{ rowNumber, values, errors }`, or to null if the row
 * is blank. `values` is keyed by column name and lacks the cells that have errors.
 */
async function createRowParser(client, { filePath, header, options }) {
  const [{ currency }] = (await client.query('SELECT currency FROM company_settings')).rows;
  const numberFormat = {
    currencyUnits: listCurrencyUnits(currency),
    decimalSeparator: options.decimalSeparator ?? (await findDecimalSeparator(filePath, header)),
  };
  const cellParsers = [];
  for (const { column } of header.fields) {
    cellParsers.push(column && (await createCellParser(client, column, numberFormat)));
  }

  return function parseRow({ rowNumber, cells, hasQuoteError }) {
    if (hasQuoteError) {
      const message = 'A quotation mark is misplaced or not closed.';
      return { rowNumber, values: {}, errors: [{ rowNumber, message }] };
    }
    const texts = cells.map((cell) => cleanCell(cell));
    if (texts.every((text) => text === '')) return null;

    const values = {};
    const errors = [];
    for (let index = 0; index < Math.max(texts.length, header.fields.length); index += 1) {
      const field = header.fields[index];
      const text = texts[index] ?? '';
      try {
        if (field?.column) values[field.column.name] = cellParsers[index](text);
        else if (!field?.heading) assertEmptyCell(text);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        const heading = field?.heading || String(index + 1);
        errors.push({ rowNumber, heading, value: cells[index] ?? '', message: error.message });
      }
    }
    return { rowNumber, values, errors };
  };
}

module.exports = { createRowParser };
