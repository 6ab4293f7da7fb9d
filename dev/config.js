const os = require('node:os');
const { parseConfig } = require('../server/config/env');
const { getLocalDatabaseUrl } = require('../server/test/support/database');

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

/** Takes only DATABASE_URL and PORT from the environment or server/.env. */
function getDevConfig() {
  const databaseUrl = getLocalDatabaseUrl();
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: process.env.PORT,
    // A constant, so that sessions survive the restart after each edit.
    JWT_SECRET: 'tintwell-development-secret-not-for-production',
    PUBLIC_URL: `http://${getLanAddress()}`,
    SMTP_URL: 'smtp://mail.tintwell.test',
    MAIL_FROM: 'no-reply@tintwell.test',
  });
  return { ...config, publicUrl: `${config.publicUrl}:${config.port}`, corsOrigins: '*' };
}

module.exports = { getLanAddress, getDevConfig };
