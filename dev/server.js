// The API process of `npm run dev`, which has prepared the database.
const { createPool } = require('../server/config/database');
const {
  drainHttpServer,
  startHttpServer,
  waitForShutdownSignal,
} = require('../server/config/lifecycle');
const { runMain } = require('../server/config/startup');
const { getDevConfig } = require('./config');
const { createDevApi } = require('./create-dev-api');

runMain(async () => {
  const logger = console;
  const config = getDevConfig();
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const devApi = await createDevApi({ pool, config, logger });
  const server = await startHttpServer(devApi.app, config);
  logger.info(`Listening on port ${config.port}. Mail and pushes are printed here.`);

  await waitForShutdownSignal(logger);
  await Promise.all([drainHttpServer(server), devApi.stop()]);
  await pool.end();
});
