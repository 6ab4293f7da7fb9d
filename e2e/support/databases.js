const { randomBytes } = require('node:crypto');
const { seedDatabase } = require('../../dev/seed/seed-database');
const { createPool } = require('../../server/config/database');
const { migrateDatabase } = require('../../server/config/migrations');
const {
  SILENT_LOGGER,
  getLocalDatabaseUrl,
  queryMaintenanceDatabase,
  replaceDatabaseName,
} = require('../../server/test/support/database');

async function copyDatabase(templateName) {
  const name = `tintwell_e2e_${randomBytes(6).toString('hex')}`;
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateName}`,
  );
  const url = replaceDatabaseName(getLocalDatabaseUrl(), name);
  return { name, url, pool: createPool({ databaseUrl: url, logger: SILENT_LOGGER }) };
}

function dropDatabase(name) {
  return queryMaintenanceDatabase(`DROP DATABASE ${name} (FORCE)`);
}

/** Returns the name of a seeded database. Copying it is faster than seeding one for each test. */
async function createSeededTemplate() {
  const { name, url, pool } = await copyDatabase('template0');
  await migrateDatabase(url);
  await seedDatabase(pool);
  await pool.end();
  return name;
}

module.exports = { copyDatabase, dropDatabase, createSeededTemplate };
