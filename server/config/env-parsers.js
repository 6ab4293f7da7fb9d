// Each parser converts one variable's text, or throws a message that follows the variable's name.
// Messages never quote a value that can hold a secret.
const { createPrivateKey, createSecretKey } = require('node:crypto');
const fs = require('node:fs');
const { isIP } = require('node:net');

const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65535;

function parseUrl(text, schemes) {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url?.host || !schemes.includes(url.protocol.slice(0, -1))) {
    const prefixes = schemes.map((scheme) => `${scheme}://`).join(' or ');
    throw new Error(`must be a valid URL that starts with ${prefixes}`);
  }
  return url;
}

function parseDatabaseUrl(text) {
  // pg also accepts forms that are not valid URLs, such as postgres://user@/name?host=/run.
  if (!/^postgres(ql)?:\/\//.test(text))
    throw new Error('must start with postgres:// or postgresql://');
  return text;
}

function parseJwtKey(text) {
  if (text.length < MIN_JWT_SECRET_LENGTH) {
    throw new Error(
      `must have at least ${MIN_JWT_SECRET_LENGTH} characters, received ${text.length}`,
    );
  }
  return createSecretKey(text, 'utf8');
}

function parsePublicUrl(text) {
  const url = parseUrl(text, ['https', 'http']);
  if (url.search || url.hash) throw new Error(`must have no query or fragment, received "${text}"`);
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

function parseSmtpUrl(text) {
  return parseUrl(text, ['smtps', 'smtp']).href;
}

function parseMailFrom(text) {
  if (!/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/.test(text)) {
    throw new Error(`must be an e-mail address or "Name <address>", received "${text}"`);
  }
  return text;
}

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`must be an integer from 0 to ${MAX_PORT}, received "${text}"`);
  }
  return Number(text);
}

function parseIpAddress(text) {
  if (!isIP(text)) throw new Error(`must be an IP address, received "${text}"`);
  return text;
}

/** Express's `true` is not offered: it lets a client choose its address for the rate limits. */
function parseProxyCount(text) {
  if (/^(off|false)$/i.test(text)) return 0;
  if (!/^\d+$/.test(text)) {
    throw new Error(`must be the number of proxies in front of the server, received "${text}"`);
  }
  return Number(text);
}

function parseOrigins(text) {
  const entries = text.split(/[\s,]+/).filter(Boolean);
  return entries.map((entry) => parseUrl(entry, ['https', 'http']).origin);
}

function parseApnsUrl(text) {
  return parseUrl(text, ['https']).origin;
}

function parseAppleId(text) {
  if (!/^[A-Z0-9]{10}$/.test(text)) {
    throw new Error(`must be 10 capital letters or digits, received "${text}"`);
  }
  return text;
}

function readApnsKey(filePath) {
  try {
    const key = fs.readFileSync(filePath, 'utf8');
    const { namedCurve } = createPrivateKey(key).asymmetricKeyDetails;
    if (namedCurve !== 'prime256v1') throw new Error('the key is not on the P-256 curve');
    return key;
  } catch (error) {
    throw new Error(`must be the path of a .p8 signing key (${error.code ?? error.message})`);
  }
}

function readServiceAccount(filePath) {
  try {
    const account = JSON.parse(fs.readFileSync(filePath, 'utf8'));
    const { project_id: projectId, client_email: clientEmail, private_key: privateKey } = account;
    if (!projectId || !clientEmail) throw new TypeError('project_id or client_email is missing');
    createPrivateKey(privateKey);
    return { projectId, clientEmail, privateKey };
  } catch (error) {
    throw new Error(
      `must be the path of a JSON file with project_id, client_email and private_key (${error.code ?? error.name})`,
    );
  }
}

module.exports = {
  parseDatabaseUrl,
  parseJwtKey,
  parsePublicUrl,
  parseSmtpUrl,
  parseMailFrom,
  parsePort,
  parseIpAddress,
  parseProxyCount,
  parseOrigins,
  parseApnsUrl,
  parseAppleId,
  readApnsKey,
  readServiceAccount,
};
