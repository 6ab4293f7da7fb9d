const path = require('node:path');
const dotenv = require('dotenv');
const parsers = require('./env-parsers');
const { StartupError } = require('./startup');

const DEFAULT_PORT = 4000;
const DEFAULT_APNS_URL = 'https://api.push.apple.com';
const APNS_CREDENTIAL_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'];

/** Adds the variables in server/.env to process.env. Variables that are already set win. */
function loadEnvFile() {
  dotenv.config({ path: path.join(__dirname, '..', '.env'), quiet: true });
}

/** Returns the result of `buildValue`, or throws one error that lists every problem in `env`. */
function readVariables(env, buildValue) {
  const problems = [];

  function readOptional(name, parseText) {
    const text = String(env[name] ?? '').trim();
    try {
      return text ? parseText(text) : undefined;
    } catch (error) {
      problems.push(`${name} ${error.message}`);
    }
  }

  function readRequired(name, parseText) {
    if (!env[name]?.trim()) problems.push(`${name} is required`);
    return readOptional(name, parseText);
  }

  const value = buildValue({ readRequired, readOptional });
  if (problems.length > 0) {
    throw new StartupError(['Invalid environment variables:', ...problems].join('\n- '));
  }
  return value;
}

function readApnsConfig({ readRequired, readOptional }) {
  return {
    key: readRequired('APNS_KEY_FILE', parsers.readApnsKey),
    keyId: readRequired('APNS_KEY_ID', parsers.parseAppleId),
    teamId: readRequired('APNS_TEAM_ID', parsers.parseAppleId),
    topic: readRequired('APNS_TOPIC', String),
    url: readOptional('APNS_URL', parsers.parseApnsUrl) ?? DEFAULT_APNS_URL,
  };
}

function parseConfig(env) {
  const hasApnsCredentials = APNS_CREDENTIAL_NAMES.some((name) => env[name]);
  return readVariables(env, ({ readRequired, readOptional }) => ({
    databaseUrl: readRequired('DATABASE_URL', parsers.parseDatabaseUrl),
    jwtKey: readRequired('JWT_SECRET', parsers.parseJwtKey),
    publicUrl: readRequired('PUBLIC_URL', parsers.parsePublicUrl),
    smtpUrl: readRequired('SMTP_URL', parsers.parseSmtpUrl),
    mailFrom: readRequired('MAIL_FROM', parsers.parseMailFrom),
    port: readOptional('PORT', parsers.parsePort) ?? DEFAULT_PORT,
    listenAddress: readOptional('LISTEN_ADDRESS', parsers.parseIpAddress),
    trustProxy: readOptional('TRUST_PROXY', parsers.parseProxyCount) ?? 0,
    corsOrigins: readOptional('CORS_ORIGINS', parsers.parseOrigins) ?? [],
    apns: hasApnsCredentials ? readApnsConfig({ readRequired, readOptional }) : undefined,
    fcm: readOptional('FCM_SERVICE_ACCOUNT_FILE', parsers.readServiceAccount),
  }));
}

/** For scripts that need no other variable. */
function getDatabaseUrl(env) {
  return readVariables(env, ({ readRequired }) =>
    readRequired('DATABASE_URL', parsers.parseDatabaseUrl),
  );
}

module.exports = { loadEnvFile, parseConfig, getDatabaseUrl };
