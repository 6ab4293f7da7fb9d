const { createReadStream } = require('node:fs');
const { stat } = require('node:fs/promises');
const { Readable } = require('node:stream');
const Papa = require('papaparse');
const { ImportError } = require('./errors');

const MAX_FILE_MEGABYTES = 200;
const MAX_ROW_COUNT = 1_000_000;
const CHUNK_BYTES = 256 * 1024;
const MAX_CHUNKS_PER_ROW = 4;
const SAVE_ADVICE = 'In the spreadsheet, choose Save As and then "CSV UTF-8".';
const SPLIT_ADVICE = 'Split it, and keep all the rows of a formula in the same file.';

async function assertImportableFile(filePath) {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new ImportError(`${filePath} is not a file.`);
  if (stats.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new ImportError(`The file is larger than ${MAX_FILE_MEGABYTES} MB. ${SPLIT_ADVICE}`);
  }
}

async function* decodeFile(filePath) {
  const bytes = Readable.toWeb(createReadStream(filePath, { highWaterMark: CHUNK_BYTES }), {
    strategy: { highWaterMark: 1 },
  });
  try {
    yield* bytes.pipeThrough(new TextDecoderStream('utf-8', { fatal: true }));
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new ImportError(`The file's encoding is not UTF-8. ${SAVE_ADVICE}`);
  }
}

// Papa Parse takes one line ending per file, but files that were edited on two systems mix them.
async function* normalizeLineEndings(texts) {
  let isAfterCarriageReturn = false;
  for await (const text of texts) {
    yield (isAfterCarriageReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
    isAfterCarriageReturn = text.endsWith('\r');
  }
}

// Papa Parse's own duplex stream drops syntax errors and parses a chunk again after every pause.
function createResultStream(filePath, delimiter) {
  const texts = Readable.from(normalizeLineEndings(decodeFile(filePath)));
  const results = new Readable({ objectMode: true, highWaterMark: 1, read: () => texts.resume() });
  results.on('close', () => texts.destroy());
  Papa.parse(texts, {
    delimiter,
    newline: '\n',
    chunk(result) {
      if (!results.push(result)) texts.pause();
    },
    complete: () => results.push(null),
    error: (error) => results.destroy(error),
  });
  return results;
}

/** Returns the text of the file's first chunk. */
async function readFileStart(filePath) {
  for await (const text of normalizeLineEndings(decodeFile(filePath))) return text;
  return '';
}

/**
 * Yields the rows below the header in arrays of `{ rowNumber, cells, hasQuoteError }`. Rows are
 * numbered as a spreadsheet shows them.
 */
async function* readRowBatches(filePath, header) {
  let rowCount = 0;
  let pendingChunkCount = 0;
  for await (const { data, errors } of createResultStream(filePath, header.delimiter)) {
    // An unfinished row is parsed again with every chunk, which takes quadratic time without a limit.
    pendingChunkCount = data.length === 0 ? pendingChunkCount + 1 : 0;
    if (pendingChunkCount > MAX_CHUNKS_PER_ROW) {
      throw new ImportError(`Row ${rowCount + 1} does not end. A quotation mark may be unclosed.`);
    }
    const errorIndexes = new Set(errors.map((error) => error.row));
    const rows = data.map((cells, index) => ({
      rowNumber: rowCount + index + 1,
      cells,
      hasQuoteError: errorIndexes.has(index),
    }));
    rowCount += rows.length;
    if (rowCount > MAX_ROW_COUNT) {
      throw new ImportError(`The file has more than ${MAX_ROW_COUNT} rows. ${SPLIT_ADVICE}`);
    }
    yield rows.filter((row) => row.rowNumber > header.rowNumber);
  }
}

module.exports = { SAVE_ADVICE, assertImportableFile, readFileStart, readRowBatches };
