const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { concurrently } = require('concurrently');
const { listenOnPort } = require('../server/config/lifecycle');
const { getDevConfig, getLanAddress } = require('./config');
const { prepareDatabase } = require('./prepare-database');
const { TEST_LOGINS, TEST_PASSWORD } = require('./seed/test-logins');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const DEFAULT_EXPO_PORT = 8081;
const API_COMMAND =
  'nodemon --quiet --signal SIGTERM --watch server --ignore server/test/ dev/server.js';
const MOCK_API_COMMAND = 'node dev/mock-server/start.js';

async function assertPortFree(port, variableName) {
  const server = net.createServer();
  await listenOnPort(server, { port, variableName });
  await once(server.close(), 'close');
}

function printSummary({ apiPort, expoPort }) {
  const lanAddress = getLanAddress();
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`);
  console.info(`
Tintwell is starting. Ctrl-C stops it.
  Browser                 http://localhost:${expoPort}
  Phone (Expo Go)         exp://${lanAddress}:${expoPort}
  API                     http://${lanAddress}:${apiPort}

Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}
`);
}

/** Runs the API and Expo until either of them ends. */
async function runDevProcesses({ isMock }) {
  const { databaseUrl, port: apiPort } = getDevConfig();
  const expoPort = Number(process.env.RCT_METRO_PORT || DEFAULT_EXPO_PORT);
  await assertPortFree(apiPort, 'PORT');
  await assertPortFree(expoPort, 'RCT_METRO_PORT');
  if (!isMock) await prepareDatabase({ databaseUrl, logger: console });
  printSummary({ apiPort, expoPort });

  const apiCommand = {
    name: 'api',
    command: isMock ? MOCK_API_COMMAND : API_COMMAND,
    env: { PORT: apiPort },
  };
  const expoCommand = {
    name: 'expo',
    command: `expo start ./dev --port ${expoPort}`,
    // Expo needs the terminal itself for its QR code and its keyboard commands.
    raw: true,
    env: {
      EXPO_PUBLIC_API_PORT: apiPort,
      EXPO_OFFLINE: 1,
      EXPO_NO_TELEMETRY: 1,
      // Headless skips the download of a debugger window, but also hides the QR code.
      EXPO_UNSTABLE_HEADLESS: process.env.EXPO_UNSTABLE_HEADLESS ?? Number(!process.stdout.isTTY),
    },
  };
  const { result } = concurrently([apiCommand, expoCommand], {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  // concurrently has already printed which command failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

module.exports = { runDevProcesses };
