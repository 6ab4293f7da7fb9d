const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { runExpo } = require('./run-expo');

const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;

describe('the native configuration', () => {
  test('cannot be built without an API address', () => {
    assert.throws(() => runExpo(['config'], { apiUrl: '' }), /TINTWELL_API_URL/);
  });

  test('requests only the Android permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    assert.deepEqual(permissions.sort(), [
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  // expo-dev-client adds this key, with a build phase that removes it from a release build.
  test("requests no iOS privacy permission but the development client's", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
  });

  test('opts out of forced dark mode on Android', () => {
    const theme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');

    assert.equal(theme.item.find((item) => item.$.name === 'android:forceDarkAllowed')._, 'false');
  });
});
