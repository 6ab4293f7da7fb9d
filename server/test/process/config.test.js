const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createPushClients } = require('../../clients/push-clients');
const { parseConfig } = require('../../config/env');
const { EC_KEYS, RSA_KEYS } = require('../support/gateway-stubs');
const { TEST_ENV } = require('../support/config');
const { writeTemporaryFile } = require('../support/temporary-file');

const REQUIRED_ENV = { ...TEST_ENV, DATABASE_URL: 'postgres://localhost/tintwell' };
const PUSH_ENV = {
  ...REQUIRED_ENV,
  APNS_KEY_FILE: writeTemporaryFile('key.p8', EC_KEYS.privateKey),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_TOPIC: 'com.example.tintwell',
  FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile(
    'service-account.json',
    JSON.stringify({
      project_id: 'tintwell',
      client_email: 'push@example.com',
      private_key: RSA_KEYS.privateKey,
    }),
  ),
};

/** Returns the names of the variables that parseConfig refuses. */
function listInvalidNames(env) {
  try {
    parseConfig(env);
    return [];
  } catch (error) {
    return error.message.match(/(?<=^- )\w+/gm);
  }
}

describe('parseConfig', () => {
  test('names every missing and invalid variable at once', () => {
    const names = listInvalidNames({ JWT_SECRET: 'short', MAIL_FROM: ' ', PORT: 'http' });

    assert.deepEqual(names, [
      'DATABASE_URL',
      'JWT_SECRET',
      'PUBLIC_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'PORT',
    ]);
  });

  test('uses the defaults for blank and unset variables', () => {
    const { port, trustProxy, corsOrigins } = parseConfig({ ...REQUIRED_ENV, PORT: '' });

    assert.deepEqual(
      { port, trustProxy, corsOrigins },
      { port: 4000, trustProxy: 0, corsOrigins: [] },
    );
  });

  test('keeps the path of PUBLIC_URL without its trailing slash', () => {
    const config = parseConfig({ ...REQUIRED_ENV, PUBLIC_URL: ' https://example.com/api/ ' });

    assert.equal(config.publicUrl, 'https://example.com/api');
  });

  test('reduces each entry of CORS_ORIGINS to its origin', () => {
    const config = parseConfig({
      ...REQUIRED_ENV,
      CORS_ORIGINS: 'https://A.example.com/, http://localhost:8081,',
    });

    assert.deepEqual(config.corsOrigins, ['https://a.example.com', 'http://localhost:8081']);
  });

  for (const [name, value, description = value] of [
    ['DATABASE_URL', 'mysql://localhost/tintwell'],
    ['JWT_SECRET', 'x'.repeat(31), '31 characters'],
    ['PUBLIC_URL', 'api.example.com'],
    ['PUBLIC_URL', 'https://example.com/?api'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['MAIL_FROM', 'Tintwell'],
    ['PORT', '65536'],
    ['LISTEN_ADDRESS', '127.0.0.1:4000'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
    ['APNS_KEY_FILE', 'missing.p8', 'a missing file'],
    ['APNS_KEY_FILE', writeTemporaryFile('rsa.pem', RSA_KEYS.privateKey), 'an RSA key'],
    ['APNS_KEY_ID', 'AuthKey_KEY1234567'],
    ['APNS_TOPIC', '', 'no value beside the other APNs variables'],
    ['APNS_URL', 'sandbox'],
    [
      'FCM_SERVICE_ACCOUNT_FILE',
      writeTemporaryFile('app.json', '{ "project_info": {} }'),
      'google-services.json',
    ],
  ]) {
    test(`refuses ${description} for ${name}`, () => {
      assert.deepEqual(listInvalidNames({ ...PUSH_ENV, [name]: value }), [name]);
    });
  }

  test('quotes no secret in its error', () => {
    const env = {
      DATABASE_URL: 'user:hunter2@localhost',
      JWT_SECRET: 'hunter2',
      SMTP_URL: 'user:hunter2@localhost',
      FCM_SERVICE_ACCOUNT_FILE: '{ "private_key": "hunter2" }',
    };

    assert.throws(
      () => parseConfig(env),
      (error) => !error.message.includes('hunter2'),
    );
  });

  test('reads the APNs key and defaults to the production gateway', () => {
    const { key, url } = parseConfig(PUSH_ENV).apns;

    assert.deepEqual({ key, url }, { key: EC_KEYS.privateKey, url: 'https://api.push.apple.com' });
  });

  test('reads the FCM service account', () => {
    assert.deepEqual(parseConfig(PUSH_ENV).fcm, {
      projectId: 'tintwell',
      clientEmail: 'push@example.com',
      privateKey: RSA_KEYS.privateKey,
    });
  });
});

describe('createPushClients', () => {
  test('creates a client for each platform that has credentials', (t) => {
    const logger = { info: t.mock.fn() };

    const { ios, android } = createPushClients({ config: parseConfig(PUSH_ENV), logger });

    assert.deepEqual([typeof ios.sendPush, typeof android.sendPush], ['function', 'function']);
    assert.equal(logger.info.mock.callCount(), 0);
  });
});
