const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createApiClient } = require('./api-client');
const { TEST_ENV } = require('./config');
const { startSmtpInbox } = require('./smtp-inbox');
const { waitUntil } = require('./wait-until');

// A blank variable counts as unset, and keeps a developer's server/.env from supplying a value.
const BLANK_ENV = {
  DATABASE_URL: '',
  JWT_SECRET: '',
  PUBLIC_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  APNS_KEY_FILE: '',
  APNS_KEY_ID: '',
  APNS_TEAM_ID: '',
  APNS_TOPIC: '',
  FCM_SERVICE_ACCOUNT_FILE: '',
};

/** Runs a script, relative to server/, until it exits or test `t` ends. */
function spawnScript(t, scriptPath, env) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: path.join(__dirname, '..', '..'),
    env: { ...process.env, ...BLANK_ENV, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  t.after(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return {
    exit,
    sendSignal: (signal) => child.kill(signal),
    waitForOutput: (pattern) => waitUntil(() => output.match(pattern)),
  };
}

/** Runs the production server on a free loopback port, with an SMTP inbox of its own. */
async function spawnServer(t, env, smtpHooks) {
  const inbox = await startSmtpInbox(t, smtpHooks);
  const defaults = { ...TEST_ENV, SMTP_URL: inbox.url, LISTEN_ADDRESS: '127.0.0.1', PORT: '0' };
  return { ...spawnScript(t, 'server.js', { ...defaults, ...env }), inbox };
}

/** Like spawnServer, but waits until the server listens. */
async function startServer(t, databaseUrl, { env, ...smtpHooks } = {}) {
  const server = await spawnServer(t, { DATABASE_URL: databaseUrl, ...env }, smtpHooks);
  const [, port] = await server.waitForOutput(/Listening on port (\d+)\n/);
  const url = `http://127.0.0.1:${port}`;
  return { ...server, url, client: createApiClient(url) };
}

/** Fails unless the process exited with status 1 and a message, but no stack trace. */
function assertStartupError({ exitCode, output }, messagePattern) {
  assert.match(output, messagePattern);
  assert.doesNotMatch(output, /^\s+at /m);
  assert.equal(exitCode, 1);
}

module.exports = { assertStartupError, spawnScript, spawnServer, startServer };
