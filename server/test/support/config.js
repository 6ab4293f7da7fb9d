const { randomBytes } = require('node:crypto');
const { parseConfig } = require('../../config/env');

const TEST_ENV = {
  JWT_SECRET: randomBytes(32).toString('hex'),
  PUBLIC_URL: 'https://api.example.com',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Tintwell <no-reply@example.com>',
};

// Fixed, so that every run sends the same input. Set PROPERTY_SEED to explore other input.
const PROPERTY_SEED = Number(process.env.PROPERTY_SEED ?? 439);

function createTestConfig(env) {
  return parseConfig({ ...TEST_ENV, ...env });
}

module.exports = { TEST_ENV, PROPERTY_SEED, createTestConfig };
