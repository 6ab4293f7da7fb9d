const Papa = require('papaparse');
const { cleanCell } = require('./cell-text');
const { SAVE_ADVICE, readFileStart } = require('./csv-reader');
const { ImportError } = require('./errors');

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MIN_MISSPELLING_SIMILARITY = 0.4;

function normalizeHeading(heading) {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function findColumn(kind, heading) {
  const normalizedHeading = normalizeHeading(heading);
  return kind.columns.find(({ name, aliases = [] }) =>
    [name, ...aliases].map(normalizeHeading).includes(normalizedHeading),
  );
}

// A title and decimal commas both mislead a guess from delimiter counts, so the header is the row
// that names the most columns under any delimiter.
function findHeaderRow(text, kind) {
  let bestRow = { matchCount: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of data.entries()) {
      const matchCount = cells.filter((cell) => findColumn(kind, cell)).length;
      if (matchCount > bestRow.matchCount) {
        bestRow = { cells, rowNumber: index + 1, delimiter, matchCount };
      }
    }
  }
  return bestRow;
}

function listBigrams(heading) {
  const text = normalizeHeading(heading);
  return new Set(Array.from(text.slice(1), (character, index) => text[index] + character));
}

/** Compares two headings by the Dice coefficient of their bigrams. */
function isSimilarHeading(firstHeading, secondHeading) {
  const [first, second] = [firstHeading, secondHeading].map(listBigrams);
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / (first.size + second.size) >= MIN_MISSPELLING_SIMILARITY;
}

function findColumnProblem(column, fields) {
  const matches = fields.filter((field) => field.column === column);
  if (matches.length === 1) return null;
  if (matches.length > 1) {
    const headings = matches.map((field) => `"${field.heading}"`).join(' and ');
    return `${headings} are the same column. Keep one.`;
  }
  const misspelt = fields.find(
    (field) => !field.column && isSimilarHeading(field.heading, column.name),
  );
  if (misspelt) return `Column "${misspelt.heading}" is unknown. Is it ${column.name}? Rename it.`;
  return column.isOptional ? null : `Column ${column.name} is missing.`;
}

function describeColumns(kind) {
  const names = kind.columns.map(
    ({ name, isOptional }) => name + (isOptional ? ' (optional)' : ''),
  );
  return `The columns are: ${names.join(', ')}.`;
}

/** Returns `{ delimiter, rowNumber, fields }`, with one `{ heading, column }` per header cell. */
async function readHeader(filePath, kind) {
  const { cells, delimiter, rowNumber } = findHeaderRow(await readFileStart(filePath), kind);
  if (!cells) {
    throw new ImportError(
      `The first ${MAX_HEADER_ROW_NUMBER} rows have no header. ${describeColumns(kind)}`,
    );
  }
  if (cells.some((cell) => cell.includes('\0'))) {
    throw new ImportError(`The file is not UTF-8 text. ${SAVE_ADVICE}`);
  }
  const fields = cells.map((cell) => ({
    heading: cleanCell(cell),
    column: findColumn(kind, cell),
  }));
  const problems = kind.columns.map((column) => findColumnProblem(column, fields)).filter(Boolean);
  if (problems.length > 0) {
    const lines = problems.map((problem) => `Row ${rowNumber}: ${problem}`);
    throw new ImportError([...lines, describeColumns(kind)].join('\n'));
  }
  return { delimiter, rowNumber, fields };
}

function listIgnoredHeadings({ fields }) {
  return fields.filter(({ heading, column }) => heading && !column).map(({ heading }) => heading);
}

module.exports = { readHeader, listIgnoredHeadings };
