const { once } = require('node:events');
const express = require('express');
const { createDevApi } = require('../../dev/create-dev-api');
const { createTestConfig } = require('../../server/test/support/config');
const { SILENT_LOGGER } = require('../../server/test/support/database');
const { copyDatabase, dropDatabase } = require('./databases');
const { WEB_BUILD_DIRECTORY } = require('./paths');

/** Serves the web build and the real API on a copy of the template database. */
async function startBackend(templateName) {
  const database = await copyDatabase(templateName);

  const host = express();
  const httpServer = host.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const config = createTestConfig({ DATABASE_URL: database.url, PUBLIC_URL: `${url}/api` });
  const api = await createDevApi({ pool: database.pool, config, logger: SILENT_LOGGER });
  host.use('/api', api.app);
  host.use(express.static(WEB_BUILD_DIRECTORY));
  host.use((req, res) => res.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }));

  return {
    url,
    pool: database.pool,
    sentMail: api.sentMail,
    sentPushes: api.sentPushes,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await api.stop();
      await database.pool.end();
      await dropDatabase(database.name);
    },
  };
}

module.exports = { startBackend };
