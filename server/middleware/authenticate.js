const { getSessionAccountId } = require('../services/sessions');
const { verifyAccessToken } = require('../utils/tokens');

/** Sets `req.sessionId` and `req.accountId`. Routes take the account from here only. */
function createAuthenticator({ pool, config }) {
  return async (req, res, next) => {
    const accessToken = /^Bearer (.+)$/i.exec(req.get('authorization') ?? '')?.[1];
    req.sessionId = verifyAccessToken(accessToken, config.jwtKey);
    req.accountId = await getSessionAccountId(pool, req.sessionId);
    next();
  };
}

module.exports = { createAuthenticator };
