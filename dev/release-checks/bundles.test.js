const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');
const { TEST_LOGINS, TEST_PASSWORD } = require('../seed/test-logins');
const { APP_DIRECTORY, runExpo } = require('./run-expo');

const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const MAX_BYTECODE_BYTES = 5000000;

function readExportedFile(relativePath) {
  return fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath));
}

function readBundle(platform) {
  const { bundle, assets } = JSON.parse(readExportedFile('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(readExportedFile(`${bundle}.map`));
  return { bytecode: readExportedFile(bundle), sources, assets };
}

before(() => runExpo(['export', '--source-maps']));

for (const platform of ['ios', 'android']) {
  describe(`the production ${platform} bundle`, () => {
    test("has the project's source from app/ only", () => {
      const projectSources = readBundle(platform).sources.filter((source) =>
        /^\/(?!node_modules\/)[^/]+\//.test(source),
      );

      const topDirectories = new Set(projectSources.map((source) => source.split('/')[1]));

      assert.deepEqual([...topDirectories], ['app']);
    });

    test('holds no test login and no fake token', () => {
      const { bytecode } = readBundle(platform);
      const forbiddenTexts = [
        ...TEST_LOGINS.map(({ email }) => email),
        TEST_PASSWORD,
        'fake-token',
      ];

      assert.deepEqual(
        forbiddenTexts.filter((text) => bytecode.includes(text)),
        [],
      );
    });

    test('has under 5 MB of Hermes bytecode', (context) => {
      const byteCount = readBundle(platform).bytecode.length;

      context.diagnostic(`${platform}: ${byteCount} bytes`);
      assert.ok(byteCount < MAX_BYTECODE_BYTES);
    });

    test('ships five text fonts and one icon font', () => {
      const fonts = readBundle(platform).assets.filter((asset) => asset.ext === 'ttf');

      assert.equal(fonts.length, 6);
    });
  });
}
