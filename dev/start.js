// `npm run dev` and, with --mock, `npm run dev:mock`.
const fs = require('node:fs');
const path = require('node:path');
const { StartupError, runMain } = require('../server/config/startup');
const { dependencies } = require('../server/package.json');

function isServerPackageInstalled(name) {
  return fs.existsSync(path.join(__dirname, '..', 'server', 'node_modules', name));
}

runMain(async () => {
  if (!Object.keys(dependencies).every(isServerPackageInstalled)) {
    throw new StartupError("The server's packages are missing. Run: npm ci --prefix server");
  }
  // Required after the check, because it loads those packages.
  const { runDevProcesses } = require('./run-dev-processes');
  await runDevProcesses({ isMock: process.argv.includes('--mock') });
});
