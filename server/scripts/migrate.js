const { getDatabaseUrl, loadEnvFile } = require('../config/env');
const { migrateDatabase } = require('../config/migrations');
const { runMain } = require('../config/startup');

runMain(async () => {
  loadEnvFile();
  const migrationNames = await migrateDatabase(getDatabaseUrl(process.env));
  for (const name of migrationNames) console.info(`Applied ${name}`);
  console.info('The database is up to date.');
});
