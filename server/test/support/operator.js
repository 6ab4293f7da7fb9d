const { randomBytes } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { after, beforeEach } = require('node:test');
const { createPool } = require('../../config/database');
const { setUpTestContext } = require('./context');
const { SILENT_LOGGER } = require('./database');

const ROLE_SCRIPT_PATH = path.join(__dirname, '..', '..', 'scripts', 'create-operator-role.sql');

/** Roles belong to the whole cluster, so each test database runs the script under its own name. */
function runRoleScript(pool, roleName) {
  return pool.query(
    readFileSync(ROLE_SCRIPT_PATH, 'utf8').replaceAll('tintwell_operator', roleName),
  );
}

// The connection assumes the role at start-up, so no test creates a role that can log in.
async function createOperator({ pool, config }) {
  const roleName = `tintwell_test_operator_${randomBytes(6).toString('hex')}`;
  await runRoleScript(pool, roleName);
  await pool.query(`GRANT ${roleName} TO CURRENT_USER`);
  const url = new URL(config.databaseUrl);
  url.searchParams.set('options', `-c role=${roleName}`);
  const operatorPool = createPool({ databaseUrl: url.href, logger: SILENT_LOGGER });
  return {
    roleName,
    databaseUrl: url.href,
    runSql: async (sql, values) => (await operatorPool.query(sql, values)).rows,
    async drop() {
      await operatorPool.end();
      await pool.query(`DROP OWNED BY ${roleName}; DROP ROLE ${roleName}`);
    },
  };
}

/** Adds `operator` to the test context. Its `runSql` and `databaseUrl` have the operator's role. */
function setUpOperatorContext() {
  // Registered first, because the role is dropped through the database.
  after(() => context.operator?.drop());
  const context = setUpTestContext();
  // Node 20 starts a file's before() hooks concurrently, and this one needs the database.
  beforeEach(async () => {
    context.operator ??= await createOperator(context);
  });
  return context;
}

module.exports = { runRoleScript, setUpOperatorContext };
