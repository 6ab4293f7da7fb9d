const { createPool } = require('../server/config/database');
const { migrateDatabase } = require('../server/config/migrations');
const { StartupError } = require('../server/config/startup');
const { createDatabase } = require('../server/test/support/database');
const { isDatabaseEmpty, seedDatabase } = require('./seed/seed-database');

const MISSING_DATABASE_ERROR_CODE = '3D000';

async function createAndMigrateDatabase({ databaseUrl, logger }) {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_ERROR_CODE) throw error;
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    logger.info(`Creating the database ${name}`);
    await createDatabase(name).catch(({ message }) => {
      throw new StartupError(
        `Cannot create the database ${name}: ${message}\n` +
          'Create it yourself, or name a role with CREATEDB in DATABASE_URL.',
      );
    });
    await migrateDatabase(databaseUrl);
  }
}

/** Creates the database if it is missing, migrates it, and seeds it only if it is empty. */
async function prepareDatabase({ databaseUrl, logger }) {
  await createAndMigrateDatabase({ databaseUrl, logger });
  const pool = createPool({ databaseUrl, logger });
  try {
    if (await isDatabaseEmpty(pool)) {
      logger.info('Loading the sample data');
      await seedDatabase(pool);
    }
  } finally {
    await pool.end();
  }
}

module.exports = { prepareDatabase };
