const express = require('express');
const { createApp } = require('../server/app');
const { startWorker } = require('../server/jobs/worker');
const { createDevRouter } = require('./dev-routes');
const { createFakeMailClient } = require('./fakes/mail-client');
const { createFakePushClient } = require('./fakes/push-client');

/**
 * Builds the real API behind the routes under /dev, and starts the real job worker on
 * `config.databaseUrl` with stand-ins for mail and push. `stop()` ends the worker, not `pool`.
 */
async function createDevApi({ pool, config, logger }) {
  const mailClient = createFakeMailClient({ logger });
  const pushClient = createFakePushClient({ logger });
  const pushClients = { ios: pushClient, android: pushClient };
  const worker = startWorker({ config, logger, mailClient, pushClients });

  const app = express();
  app.use('/dev', createDevRouter({ sentPushes: pushClient.sentPushes }));
  app.use(createApp({ pool, config, logger }));

  return {
    app,
    sentMail: mailClient.sentMail,
    sentPushes: pushClient.sentPushes,
    stop: worker.stop,
  };
}

module.exports = { createDevApi };
