const { randomBytes } = require('node:crypto');
const { Client, escapeIdentifier } = require('pg');
const { createPool } = require('../../config/database');
const { loadEnvFile } = require('../../config/env');
const { migrateDatabase } = require('../../config/migrations');

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tintwell_dev';
const SILENT_LOGGER = { info() {}, error() {} };

/** The database of development and tests: from the environment, server/.env or the default. */
function getLocalDatabaseUrl() {
  loadEnvFile();
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(sql, values) {
  const client = new Client(replaceDatabaseName(getLocalDatabaseUrl(), 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseName) {
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  );
  return replaceDatabaseName(getLocalDatabaseUrl(), databaseName);
}

/** Creates a migrated temporary database beside the local one. */
async function createTestDatabase() {
  const databaseName = `tintwell_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(databaseName);
  // A temporary database need not wait for the disk.
  await queryMaintenanceDatabase(
    `ALTER DATABASE ${escapeIdentifier(databaseName)} SET synchronous_commit = off`,
  );
  await migrateDatabase(url);
  const pool = createPool({ databaseUrl: url, logger: SILENT_LOGGER });
  return {
    url,
    pool,
    async drop() {
      await pool.end();
      await queryMaintenanceDatabase(`DROP DATABASE ${escapeIdentifier(databaseName)} (FORCE)`);
    },
  };
}

module.exports = {
  SILENT_LOGGER,
  getLocalDatabaseUrl,
  replaceDatabaseName,
  queryMaintenanceDatabase,
  createDatabase,
  createTestDatabase,
};
