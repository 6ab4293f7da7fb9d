const assert = require('node:assert/strict');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { describe, test } = require('node:test');
const { createPool } = require('../../server/config/database');
const { listenOnPort } = require('../../server/config/lifecycle');
const {
  SILENT_LOGGER,
  createTestDatabase,
  getLocalDatabaseUrl,
  queryMaintenanceDatabase,
  replaceDatabaseName,
} = require('../../server/test/support/database');
const { startDatabaseProxy } = require('../../server/test/support/database-proxy');
const { createAccount, createUniqueText } = require('../../server/test/support/factories');
const { assertStartupError, spawnScript } = require('../../server/test/support/server-process');
const { prepareDatabase } = require('../prepare-database');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

function runStart(t, env, rootDirectory = ROOT_DIRECTORY) {
  const defaults = { DATABASE_URL: getLocalDatabaseUrl(), PORT: '0', RCT_METRO_PORT: '0' };
  return spawnScript(t, path.join(rootDirectory, 'dev', 'start.js'), { ...defaults, ...env }).exit;
}

async function listLogins(pool) {
  return (await pool.query('SELECT email FROM users')).rows.map((row) => row.email);
}

describe('npm run dev', () => {
  test("says how to install the server's packages when they are missing", async (t) => {
    const cloneDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tintwell-clone-'));
    t.after(() => fs.rmSync(cloneDirectory, { recursive: true }));
    for (const file of ['dev/start.js', 'server/package.json', 'server/config/startup.js']) {
      fs.cpSync(path.join(ROOT_DIRECTORY, file), path.join(cloneDirectory, file));
    }

    assertStartupError(await runStart(t, {}, cloneDirectory), /npm ci --prefix server/);
  });

  test('says what to check when PostgreSQL is unreachable', async (t) => {
    const proxy = await startDatabaseProxy(t, getLocalDatabaseUrl());
    proxy.beginOutage();

    const result = await runStart(t, { DATABASE_URL: proxy.url });

    assertStartupError(result, /Cannot connect to PostgreSQL.*\n.*DATABASE_URL/);
  });

  for (const variableName of ['PORT', 'RCT_METRO_PORT']) {
    test(`names ${variableName} when that port is in use`, async (t) => {
      const server = net.createServer();
      await listenOnPort(server, { port: 0 });
      t.after(() => server.close());

      const result = await runStart(t, { [variableName]: server.address().port });

      assertStartupError(result, new RegExp(`is in use.* set ${variableName} to another port`));
    });
  }
});

describe('prepareDatabase', () => {
  test('creates and seeds a database that does not exist', async (t) => {
    const name = createUniqueText('tintwell_test');
    const databaseUrl = replaceDatabaseName(getLocalDatabaseUrl(), name);
    const pool = createPool({ databaseUrl, logger: SILENT_LOGGER });
    t.after(async () => {
      await pool.end();
      await queryMaintenanceDatabase(`DROP DATABASE "${name}" (FORCE)`);
    });

    await prepareDatabase({ databaseUrl, logger: SILENT_LOGGER });

    assert.ok((await listLogins(pool)).includes('dealer@tintwell.test'));
  });

  test('adds no sample data to a database that has data', async (t) => {
    const database = await createTestDatabase();
    t.after(() => database.drop());
    await createAccount(database.pool, { email: 'owner@example.com' });

    await prepareDatabase({ databaseUrl: database.url, logger: SILENT_LOGGER });

    assert.deepEqual(await listLogins(database.pool), ['owner@example.com']);
  });
});
