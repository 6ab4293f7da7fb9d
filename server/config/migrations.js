const fs = require('node:fs');
const path = require('node:path');
const { runMigrations } = require('graphile-worker');
const { runner } = require('node-pg-migrate');
const { Client } = require('pg');
const { getErrorReason } = require('../utils/error-reason');
const { StartupError } = require('./startup');

const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');
const MIN_POSTGRES_VERSION = 15;
const CONNECTION_TIMEOUT_MS = 10000;

/** Calls `runQueries` with a connection of its own, and explains a failure to connect. */
async function withConnection(databaseUrl, runQueries) {
  let client;
  try {
    client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL: ${getErrorReason(error)}\n` +
        'Check that it is running and that DATABASE_URL, in the environment or server/.env, is correct.',
      { cause: error },
    );
  }
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

async function getDatabaseProperties(client) {
  const { rows } = await client.query(
    `SELECT current_database() AS name, current_setting('server_encoding') AS encoding,
       current_setting('server_version_num')::integer / 10000 AS "majorVersion"`,
  );
  return rows[0];
}

function assertDatabaseSupported({ name, encoding, majorVersion }) {
  if (majorVersion < MIN_POSTGRES_VERSION) {
    throw new StartupError(
      `PostgreSQL ${MIN_POSTGRES_VERSION} or later is required, but DATABASE_URL points to version ${majorVersion}.`,
    );
  }
  if (encoding !== 'UTF8') {
    throw new StartupError(
      `Database "${name}" must have the encoding UTF8, but has ${encoding}. Create it with:\n` +
        `CREATE DATABASE "${name}" ENCODING 'UTF8' TEMPLATE template0;`,
    );
  }
}

/** Applies pending migrations and returns their names. Triggers need the job queue's schema first. */
async function migrateDatabase(databaseUrl) {
  assertDatabaseSupported(await withConnection(databaseUrl, getDatabaseProperties));
  await runMigrations({ connectionString: databaseUrl });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    logger: { info() {}, warn: console.warn, error: console.error },
  });
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(client) {
  const table = await client.query("SELECT to_regclass('schema_migrations') AS name");
  if (!table.rows[0].name) return [];
  const { rows } = await client.query('SELECT name FROM schema_migrations');
  return rows.map((row) => row.name);
}

async function assertDatabaseMigrated(databaseUrl) {
  const appliedNames = await withConnection(databaseUrl, listAppliedMigrations);
  const pendingNames = fs
    .readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new StartupError(`Run "npm run migrate" first. Pending: ${pendingNames.join(', ')}`);
  }
}

module.exports = { assertDatabaseSupported, migrateDatabase, assertDatabaseMigrated };
