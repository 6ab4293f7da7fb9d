const { createSecretKey } = require('node:crypto');
const path = require('node:path');
const dotenv = require('dotenv');

const REQUIRED_VARIABLES = ['DATABASE_URL', 'JWT_SECRET', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'];
const MIN_JWT_SECRET_LENGTH = 32;
const DEFAULT_PORT = 4000;

/** Adds the variables in server/.env to process.env. Variables that are already set win. */
function loadEnvFile() {
  dotenv.config({ path: path.join(__dirname, '..', '.env'), quiet: true });
}

function parseConfig(env) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
  }
  if (env.JWT_SECRET.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(`JWT_SECRET must have at least ${MIN_JWT_SECRET_LENGTH} characters`);
  }
  return {
    databaseUrl: env.DATABASE_URL,
    jwtKey: createSecretKey(env.JWT_SECRET, 'utf8'),
    publicUrl: env.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    port: Number(env.PORT ?? DEFAULT_PORT),
    trustProxy: Number(env.TRUST_PROXY ?? 0),
    corsOrigins: env.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
  };
}

module.exports = { loadEnvFile, parseConfig };
