const assert = require('node:assert/strict');
const net = require('node:net');
const { describe, test } = require('node:test');
const { escapeIdentifier, escapeLiteral } = require('pg');
const { assertDatabaseSupported } = require('../../config/migrations');
const { setUpTestContext } = require('../support/context');
const { queryMaintenanceDatabase, replaceDatabaseName } = require('../support/database');
const { createUniqueText } = require('../support/factories');
const { listenOnLoopback } = require('../support/loopback-server');
const {
  assertStartupError,
  spawnScript,
  spawnServer,
  startServer,
} = require('../support/server-process');

const context = setUpTestContext();

async function createEmptyDatabase(t, encoding = 'UTF8') {
  const name = createUniqueText('tintwell_test');
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${escapeIdentifier(name)}
     ENCODING ${escapeLiteral(encoding)} LOCALE 'C' TEMPLATE template0`,
  );
  t.after(() => queryMaintenanceDatabase(`DROP DATABASE ${escapeIdentifier(name)} (FORCE)`));
  return replaceDatabaseName(context.config.databaseUrl, name);
}

function runMigrate(t, databaseUrl) {
  return spawnScript(t, 'scripts/migrate.js', { DATABASE_URL: databaseUrl }).exit;
}

async function runServer(t, env) {
  return (await spawnServer(t, { DATABASE_URL: context.config.databaseUrl, ...env })).exit;
}

describe('npm run migrate', () => {
  test('migrates an empty database with only DATABASE_URL set', async (t) => {
    const { exitCode, output } = await runMigrate(t, await createEmptyDatabase(t));

    assert.match(output, /^Applied 0001_accounts\n/);
    assert.equal(exitCode, 0);
  });

  test('applies nothing to a migrated database', async (t) => {
    const result = await runMigrate(t, context.config.databaseUrl);

    assert.deepEqual(result, { exitCode: 0, output: 'The database is up to date.\n' });
  });

  test('refuses to run without DATABASE_URL', async (t) => {
    assertStartupError(await runMigrate(t, ''), /DATABASE_URL is required/);
  });

  test('refuses a database that is not UTF8', async (t) => {
    const result = await runMigrate(t, await createEmptyDatabase(t, 'LATIN1'));

    assertStartupError(result, /must have the encoding UTF8, but has LATIN1/);
  });

  test('refuses PostgreSQL 14', () => {
    const properties = { name: 'tintwell', encoding: 'UTF8', majorVersion: 14 };

    assert.throws(() => assertDatabaseSupported(properties), /15 or later is required.*version 14/);
  });
});

describe('npm start', () => {
  test('becomes ready on a migrated database', async (t) => {
    const { client } = await startServer(t, context.config.databaseUrl);

    assert.equal((await client.get('/ready')).status, 204);
  });

  test('names each push platform that has no credentials', async (t) => {
    const server = await startServer(t, context.config.databaseUrl);

    const lines = await server.waitForOutput(/Push to .* is off/g);

    assert.deepEqual(lines, ['Push to iOS (APNs) is off', 'Push to Android (FCM) is off']);
  });

  test('stops on a missing variable', async (t) => {
    assertStartupError(await runServer(t, { JWT_SECRET: '' }), /JWT_SECRET is required/);
  });

  test('stops on a database that is not migrated', async (t) => {
    const result = await runServer(t, { DATABASE_URL: await createEmptyDatabase(t) });

    assertStartupError(result, /Run "npm run migrate" first/);
  });

  test('stops on a database that does not exist', async (t) => {
    const databaseUrl = replaceDatabaseName(context.config.databaseUrl, 'tintwell_missing');

    const result = await runServer(t, { DATABASE_URL: databaseUrl });

    assertStartupError(result, /Cannot connect to PostgreSQL: .*tintwell_missing/);
  });

  test('stops on a port that is in use', async (t) => {
    const { port } = await listenOnLoopback(t, net.createServer());

    assertStartupError(await runServer(t, { PORT: port }), /Port \d+ is in use/);
  });
});
