const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { setUpImporter } = require('../support/importer');

const { context, importSamples, selectValues } = setUpImporter();
const GUIDE_PATH = path.join(__dirname, '..', '..', '..', 'docs', 'operator-guide.md');

test('the SQL of the operator guide runs as written, from the invitation to the erasure', async () => {
  await importSamples('shades', 'colorants', 'products', 'formulas');

  for (const [, sql] of readFileSync(GUIDE_PATH, 'utf8').matchAll(/```sql(.*?)```/gs)) {
    await context.operator.runSql(sql);
  }

  assert.deepEqual(await selectValues('SELECT customer_code, firm_name FROM accounts'), [
    ['DL-1042', 'Erased account'],
  ]);
});
