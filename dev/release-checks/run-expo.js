const { execFileSync } = require('node:child_process');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '..', '..', 'app');

/** Runs Expo's CLI on the production app and returns its standard output. */
function runExpo(expoArguments, { apiUrl = 'https://api.example.com' } = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TINTWELL_API_URL: apiUrl },
  });
}

module.exports = { APP_DIRECTORY, runExpo };
