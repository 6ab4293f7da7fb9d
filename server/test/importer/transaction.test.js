const assert = require('node:assert/strict');
const { test } = require('node:test');
const { beginOperatorTransaction, waitUntilBlocked } = require('../support/concurrency');
const { placeOrder, prepareCheckout, putCart } = require('../support/dealer-actions');
const { setUpImporter } = require('../support/importer');

const { context, importCsv, importSamples, selectValues } = setUpImporter();
const KIND_NAMES = ['shades', 'colorants', 'products', 'formulas'];
const TABLES = ['fan_decks', 'shades', 'colorants', 'products', 'pack_sizes', 'formula_lines'];

/** xmin changes with every write of a row, even one that stores the same values. */
function selectRowVersions() {
  const selects = TABLES.map((table) => `SELECT id, xmin::text FROM ${table}`);
  return selectValues(`${selects.join(' UNION ALL ')} ORDER BY id`);
}

/** Runs `statement` in the importing transaction after it has written `table`, during this test. */
async function interceptWrite(t, table, statement) {
  await context.pool.query(
    `CREATE FUNCTION intercept_write() RETURNS trigger LANGUAGE plpgsql
     AS $$ BEGIN ${statement}; RETURN NULL; END $$;
     CREATE TRIGGER intercept_write AFTER INSERT ON ${table} EXECUTE FUNCTION intercept_write()`,
  );
  t.after(() => context.pool.query('DROP FUNCTION intercept_write CASCADE'));
}

test('the samples load into a catalogue without gaps', async () => {
  const counts = await importSamples(...KIND_NAMES);

  assert.deepEqual(counts.Formulas, { added: 6, changed: 0, unchanged: 0 });
  assert.deepEqual(await selectValues('SELECT * FROM catalogue_gaps'), []);
});

test('a second run writes no row', async () => {
  await importSamples(...KIND_NAMES);
  const expectedVersions = await selectRowVersions();

  await importSamples(...KIND_NAMES);

  assert.deepEqual(await selectRowVersions(), expectedVersions);
});

test('a failure while writing undoes the tables that were already written', async (t) => {
  await interceptWrite(t, 'pack_sizes', 'RAISE disk_full');

  await assert.rejects(importSamples('products'), /disk_full/);

  assert.deepEqual(await selectValues('SELECT name FROM products'), []);
});

test('two simultaneous imports of one file add its rows once', async () => {
  const results = await Promise.all([importSamples('shades'), importSamples('shades')]);

  assert.deepEqual(results.map((counts) => counts.Shades.added).sort(), [0, 6]);
});

test('a dealer can order while an import is uncommitted', async (t) => {
  await importSamples('shades', 'colorants', 'products');
  const { client, selection, checkout } = await prepareCheckout(context);
  const blocker = await beginOperatorTransaction(t, context);
  await blocker.query('SELECT pg_advisory_xact_lock(1)');
  await interceptWrite(t, 'formula_lines', 'PERFORM pg_advisory_xact_lock(1)');
  const pendingImport = importSamples('formulas');
  await waitUntilBlocked(context.pool, 1);

  const cart = (await putCart(client, [{ ...selection, quantity: 2 }])).body.data;
  const response = await placeOrder(client, { ...checkout, cartVersion: cart.version });

  await Promise.all([blocker.query('COMMIT'), pendingImport]);
  assert.equal(response.status, 201);
});

test('progress names each stage with its row count', async () => {
  const statuses = [];

  await importCsv('colorants', 'code,name,price_per_ml\nA,Blue,2\nB,Red,3\n', {
    onProgress: (status) => statuses.push(status),
  });

  assert.deepEqual(statuses.slice(-3), ['Read 2 rows', 'Checking 2 rows', 'Writing 2 rows']);
});
