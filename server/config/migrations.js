const path = require('node:path');
const { runMigrations } = require('graphile-worker');
const { runner } = require('node-pg-migrate');

/** Applies pending migrations and returns their names. Triggers need the job queue's schema first. */
async function migrateDatabase(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl });
  const migrations = await runner({
    databaseUrl,
    dir: path.join(__dirname, '..', 'migrations'),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    logger: { info() {}, warn: console.warn, error: console.error },
  });
  return migrations.map((migration) => migration.name);
}

module.exports = { migrateDatabase };
