const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { ROOT_DIRECTORY, WEB_BUILD_DIRECTORY } = require('./paths');

// A development build, because only that logs React's warnings.
const EXPORT_ARGUMENTS = [
  'export',
  '--dev',
  '--no-minify',
  '--platform',
  'web',
  '--output-dir',
  WEB_BUILD_DIRECTORY,
];

/** Builds the dev entry point for the browser. Each test's server has the API under /api. */
module.exports = function exportApp() {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...EXPORT_ARGUMENTS], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '/api' },
  });
};
