const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const path = require('node:path');
const { beforeEach } = require('node:test');
const { ImportError } = require('../../importer/errors');
const { importFile } = require('../../importer/import-file');
const { formatImportError } = require('../../importer/report');
const { setUpOperatorContext } = require('./operator');
const { writeTemporaryFile } = require('./temporary-file');

function getSamplePath(kindName) {
  return path.join(__dirname, '..', '..', 'samples', `${kindName}.csv`);
}

/** Gives each test an empty catalogue, and functions that import into it as the operator. */
function setUpImporter() {
  const context = setUpOperatorContext();
  beforeEach(() =>
    context.pool.query(
      'DELETE FROM products; DELETE FROM shades; DELETE FROM fan_decks; DELETE FROM colorants',
    ),
  );

  /** `content` is an array of lines, a string or a Buffer. Returns the file's path. */
  function writeCsv(content) {
    const data = Array.isArray(content) ? content.join('\n') : content;
    return writeTemporaryFile(`${randomUUID()}.csv`, data);
  }

  function importPath(kindName, filePath, { onProgress, ...options } = {}) {
    const { databaseUrl } = context.operator;
    return importFile({ databaseUrl, kindName, filePath, options, onProgress });
  }

  function importCsv(kindName, content, options) {
    return importPath(kindName, writeCsv(content), options);
  }

  async function importSamples(...kindNames) {
    const summaries = [];
    for (const kindName of kindNames)
      summaries.push(await importPath(kindName, getSamplePath(kindName)));
    return Object.assign({}, ...summaries.map((summary) => summary.counts));
  }

  /** Returns the text that the operator sees for a file that must be refused. */
  async function getImportErrorMessage(kindName, content) {
    const outcome = await importCsv(kindName, content).catch((error) => error);
    assert.ok(
      outcome instanceof ImportError,
      `Expected an ImportError, received ${outcome.stack ?? 'a summary'}`,
    );
    return formatImportError(outcome);
  }

  /** Returns the query's rows as arrays. */
  async function selectValues(text) {
    return (await context.pool.query({ text, rowMode: 'array' })).rows;
  }

  return { context, writeCsv, importCsv, importSamples, getImportErrorMessage, selectValues };
}

module.exports = { getSamplePath, setUpImporter };
