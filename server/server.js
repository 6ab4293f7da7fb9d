const { createApp } = require('./app');
const { createPushClients } = require('./clients/push-clients');
const { createSmtpClient } = require('./clients/smtp');
const { createPool } = require('./config/database');
const { loadEnvFile, parseConfig } = require('./config/env');
const { drainHttpServer, startHttpServer, waitForShutdownSignal } = require('./config/lifecycle');
const { assertDatabaseMigrated } = require('./config/migrations');
const { runMain } = require('./config/startup');
const { startWorker } = require('./jobs/worker');

runMain(async () => {
  const logger = console;
  loadEnvFile();
  const config = parseConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);

  const shutdownSignal = waitForShutdownSignal(logger);
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const server = await startHttpServer(createApp({ pool, config, logger }), config);
  const pushClients = createPushClients({ config, logger });
  const worker = startWorker({ config, logger, mailClient: createSmtpClient(config), pushClients });
  logger.info(`Listening on port ${server.address().port}`);

  await shutdownSignal;
  await Promise.all([drainHttpServer(server), worker.stop()]);
  await Promise.all([pool.end(), pushClients.ios?.close()]);
});
