const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
// Set E2E_OUTPUT_DIRECTORY to keep concurrent runs apart.
const OUTPUT_DIRECTORY =
  process.env.E2E_OUTPUT_DIRECTORY ?? path.join(ROOT_DIRECTORY, 'e2e', 'output');

module.exports = {
  ROOT_DIRECTORY,
  WEB_BUILD_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'web'),
  RESULTS_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'results'),
  SCREENSHOT_DIRECTORY: path.join(ROOT_DIRECTORY, 'screenshots'),
};
