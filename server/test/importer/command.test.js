const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { test } = require('node:test');
const { getSamplePath, setUpImporter } = require('../support/importer');

const { context, selectValues, writeCsv } = setUpImporter();
const SCRIPT_PATH = require.resolve('../../scripts/import');

function runImportCommand(commandArguments, env) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], {
    env: { DATABASE_URL: context.operator.databaseUrl, ...env },
    encoding: 'utf8',
  });
}

test('prints the counts of each table', () => {
  const { status, stdout } = runImportCommand(['products', getSamplePath('products')]);

  assert.equal(status, 0);
  assert.match(stdout, /Products: 3 added, 0 changed, 0 unchanged\nPack sizes: 7 added/);
});

test('--dry-run prints the counts and stores nothing', async () => {
  const { stdout } = runImportCommand(['shades', getSamplePath('shades'), '--dry-run']);

  assert.match(stdout, /Shades: 6 added.*\nDry run: nothing was changed/);
  assert.deepEqual(await selectValues('SELECT name FROM fan_decks'), []);
});

test('honours a --dry-run that npm took as its own option', () => {
  const { stdout } = runImportCommand(['shades', getSamplePath('shades')], {
    npm_config_dry_run: 'true',
  });

  assert.match(stdout, /Dry run/);
});

test('resolves the file from the directory in which npm was called', () => {
  const { status } = runImportCommand(['shades', 'shades.csv'], {
    INIT_CWD: path.dirname(getSamplePath('shades')),
  });

  assert.equal(status, 0);
});

test('--decimal decides an ambiguous number', async () => {
  const filePath = writeCsv(['code,name,price_per_ml', 'A,Blue,1.250']);

  runImportCommand(['colorants', filePath, '--decimal', 'point']);

  assert.deepEqual(await selectValues('SELECT price_per_ml FROM colorants'), [['1.2500']]);
});

test('warns of an ignored column', () => {
  const filePath = writeCsv(['code,name,price_per_ml,Supplier', 'A,Blue,2,Deccan Pigments']);

  assert.match(runImportCommand(['colorants', filePath]).stdout, /column "Supplier" was ignored/);
});

for (const [fault, commandArguments, expectedMessage, env] of [
  ['no arguments', [], /Usage: npm run import/],
  ['an unknown kind', ['gifts', 'gifts.csv'], /one of shades, colorants, products, formulas/],
  ['a misspelt option', ['shades', getSamplePath('shades'), '--dryrun'], /Unknown option/],
  ['an unknown separator', ['shades', 'shades.csv', '--decimal', 'dot'], /one of point, comma/],
  ['a missing file', ['shades', 'absent.csv'], /no such file.*absent\.csv/],
  ['a directory', ['shades', __dirname], /is not a file/],
  ['a file of another kind', ['formulas', getSamplePath('shades')], /ml_per_litre is missing/],
  ['no database address', ['shades', 'shades.csv'], /DATABASE_URL/, { DATABASE_URL: '' }],
]) {
  test(`exits with 1 and the cause for ${fault}`, () => {
    const { status, stderr } = runImportCommand(commandArguments, env);

    assert.equal(status, 1);
    assert.match(stderr, expectedMessage);
  });
}
