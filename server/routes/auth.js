const { Router } = require('express');
const { body } = require('express-validator');
const { MALFORMED_MESSAGE, checkText, validateInput } = require('../middleware/validate');
const { createSession, revokeSession, rotateRefreshToken } = require('../services/sessions');
const { createSignInLimiter } = require('../services/sign-in-limiter');
const { verifyCredentials } = require('../services/users');
const { signAccessToken } = require('../utils/tokens');
const { sendData } = require('./respond');

const validateCredentials = validateInput(
  checkText(body('email', 'Enter your e-mail.')),
  body('password', 'Enter your password.').isString().bail().notEmpty(),
);
const validateRefreshToken = validateInput(checkText(body('refreshToken', MALFORMED_MESSAGE)));

function createAuthRouter({ pool, config }) {
  const router = Router();
  const limiter = createSignInLimiter(pool);

  function sendTokens(res, { sessionId, refreshToken }) {
    sendData(res, { accessToken: signAccessToken(sessionId, config.jwtKey), refreshToken });
  }

  router.post('/login', validateCredentials, async (req, res) => {
    const user = await verifyCredentials(pool, limiter, { ...req.input, ipAddress: req.ip });
    sendTokens(res, await createSession(pool, user));
  });

  router.post('/refresh', validateRefreshToken, async (req, res) => {
    sendTokens(res, await rotateRefreshToken(pool, req.input.refreshToken));
  });

  router.post('/logout', validateRefreshToken, async (req, res) => {
    await revokeSession(pool, req.input.refreshToken);
    sendData(res);
  });

  return router;
}

module.exports = { createAuthRouter };
