const { once } = require('node:events');
const { after, before } = require('node:test');
const { createApp } = require('../../app');
const { createApiClient } = require('./api-client');
const { createTestConfig } = require('./config');
const { SILENT_LOGGER, createTestDatabase } = require('./database');
const { createAccount } = require('./factories');

/**
 * Gives a test file its own database and app. Inside tests, the returned object has `pool`,
 * `config`, `app`, the app's `url`, and `client`, which is not signed in.
 */
function setUpTestContext(env) {
  const context = {};
  let database;
  let httpServer;

  before(async () => {
    database = await createTestDatabase();
    context.pool = database.pool;
    context.config = createTestConfig({ DATABASE_URL: database.url, ...env });
    context.app = createApp({ pool: context.pool, config: context.config, logger: SILENT_LOGGER });
    httpServer = context.app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    context.url = `http://127.0.0.1:${httpServer.address().port}`;
    context.client = createApiClient(context.url);
  });
  after(async () => {
    httpServer?.close();
    await database?.drop();
  });

  return context;
}

/** Returns an API client for a new session, with `account`, `accessToken` and `refreshToken`. */
async function signIn(context, account) {
  const { email, password } = account;
  const tokens = (await context.client.post('/auth/login', { email, password })).body.data;
  return { ...createApiClient(context.url, tokens.accessToken), ...tokens, account };
}

async function createSignedInClient(context, accountFields) {
  return signIn(context, await createAccount(context.pool, accountFields));
}

module.exports = { setUpTestContext, signIn, createSignedInClient };
