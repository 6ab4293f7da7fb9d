const path = require('node:path');
const { parseArgs } = require('node:util');
const { getDatabaseUrl, loadEnvFile } = require('../config/env');
const { ImportError } = require('../importer/errors');
const { importFile } = require('../importer/import-file');
const { KINDS } = require('../importer/kinds');
const { DECIMAL_SEPARATORS } = require('../importer/numbers');
const { formatImportError, formatSummary } = require('../importer/report');
const { getErrorReason } = require('../utils/error-reason');

const PROGRESS_INTERVAL_MS = 2000;
const USAGE = `Usage: npm run import -- <${Object.keys(KINDS).join('|')}> <file> [options]
  --dry-run                 Check the file and show the counts, but change nothing.
  --decimal <point|comma>   The decimal separator of numbers such as 1,250.`;
const OPTIONS = {
  'dry-run': { type: 'boolean' },
  decimal: { type: 'string' },
  help: { type: 'boolean' },
};

function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new Error(`${name} must be one of ${allowedValues.join(', ')}, received "${value}"`);
  }
}

function createImportRequest({ positionals, values }, env) {
  if (positionals.length !== 2) throw new Error(`Give a kind and a file.\n${USAGE}`);
  const [kindName, file] = positionals;
  assertOneOf('The kind', kindName, Object.keys(KINDS));
  if (values.decimal !== undefined) assertOneOf('--decimal', values.decimal, DECIMAL_SEPARATORS);
  return {
    databaseUrl: getDatabaseUrl(env),
    kindName,
    // npm runs scripts in server/ and passes the directory of the call as INIT_CWD.
    filePath: path.resolve(env.INIT_CWD ?? '', file),
    options: {
      // Without the "--", npm takes --dry-run as its own option and passes it in the environment.
      isDryRun: values['dry-run'] || env.npm_config_dry_run === 'true',
      decimalSeparator: values.decimal,
    },
  };
}

async function importWithProgress(request) {
  let status = 'Starting';
  const timer = setInterval(() => {
    console.error(`${status} (${Math.round(process.uptime())} s)`);
  }, PROGRESS_INTERVAL_MS);
  try {
    return await importFile({ ...request, onProgress: (newStatus) => (status = newStatus) });
  } finally {
    clearInterval(timer);
  }
}

async function runCommand() {
  const parsedArguments = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (parsedArguments.values.help) return USAGE;
  loadEnvFile();
  const request = createImportRequest(parsedArguments, process.env);
  return formatSummary(await importWithProgress(request), request.options);
}

runCommand().then(console.log, (error) => {
  const failure = `Import failed: ${getErrorReason(error)}`;
  console.error(error instanceof ImportError ? formatImportError(error) : failure);
  process.exitCode = 1;
});
