const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } = require('./paths');

/** Builds the dev entry point for the browser. Each test's server has the API under /api. */
function exportApp(flags = []) {
  const expoArguments = [
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB_BUILD_DIRECTORY,
    ...flags,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '/api' },
  });
}

module.exports = { exportApp };
