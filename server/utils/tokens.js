const { createHash, randomBytes } = require('node:crypto');
const jwt = require('jsonwebtoken');
const { ApiError } = require('./errors');

const ACCESS_TOKEN_LIFETIME = '15m';

function createRandomToken() {
  return randomBytes(32).toString('base64url');
}

function hashText(text) {
  return createHash('sha256').update(text).digest('base64url');
}

/** @param {import('node:crypto').KeyObject} jwtKey A string secret is parsed again on every call. */
function signAccessToken(sessionId, jwtKey) {
  return jwt.sign({ sid: sessionId }, jwtKey, { expiresIn: ACCESS_TOKEN_LIFETIME });
}

/** Returns the token's session id. */
function verifyAccessToken(accessToken, jwtKey) {
  try {
    return jwt.verify(accessToken, jwtKey, { algorithms: ['HS256'] }).sid;
  } catch {
    throw new ApiError('unauthorized');
  }
}

module.exports = { createRandomToken, hashText, signAccessToken, verifyAccessToken };
