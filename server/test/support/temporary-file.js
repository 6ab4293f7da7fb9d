const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after } = require('node:test');

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tintwell-test-'));
after(() => fs.rmSync(directory, { recursive: true }));

/** Returns the path of a new file, which is deleted after the test file's last test. */
function writeTemporaryFile(name, content) {
  const filePath = path.join(directory, name);
  fs.writeFileSync(filePath, content);
  return filePath;
}

module.exports = { writeTemporaryFile };
