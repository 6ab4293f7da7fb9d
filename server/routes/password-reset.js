const path = require('node:path');
const express = require('express');
const { body } = require('express-validator');
const { isDatabaseUnavailableError } = require('../config/database');
const { checkText, validateInput } = require('../middleware/validate');
const {
  createResetMailLimiter,
  findUserByResetToken,
  requestPasswordReset,
  resetPassword,
} = require('../services/password-resets');
const {
  renderExpiredPage,
  renderFormPage,
  renderSuccessPage,
  renderUnavailablePage,
} = require('../templates/reset-page');
const { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } = require('../utils/passwords');
const { sendData } = require('./respond');

const validateEmail = validateInput(checkText(body('email', 'Enter your e-mail.')));
const serveAssets = express.static(path.join(__dirname, '..', 'public'), {
  setHeaders: (res) => res.set('Cache-Control', 'public, max-age=3600'),
});

/** A missing or repeated field counts as empty, so that the answer is a page and not JSON. */
function getFormField(fields, name) {
  return typeof fields?.[name] === 'string' ? fields[name] : '';
}

function getPasswordError(password) {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return `That's too short. Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) {
    return "That's too long. Use a shorter password.";
  }
  return null;
}

function sendExpiredPage(res) {
  res.status(400).send(renderExpiredPage());
}

function createPasswordResetRouter({ pool }) {
  const router = express.Router();
  const limiter = createResetMailLimiter(pool);

  router.post('/forgot', validateEmail, async (req, res) => {
    await requestPasswordReset(pool, limiter, req.input.email);
    sendData(res);
  });

  router.use('/assets', serveAssets);

  router.get('/reset', async (req, res) => {
    const token = getFormField(req.query, 'token');
    const user = await findUserByResetToken(pool, token);
    if (!user) return sendExpiredPage(res);
    res.send(renderFormPage({ token, email: user.email }));
  });

  router.post('/reset', express.urlencoded(), async (req, res) => {
    const token = getFormField(req.body, 'token');
    const password = getFormField(req.body, 'password');
    const user = await findUserByResetToken(pool, token);
    if (!user) return sendExpiredPage(res);

    const errorMessage = getPasswordError(password);
    if (errorMessage) {
      return res.status(400).send(renderFormPage({ token, email: user.email, errorMessage }));
    }

    const isReset = await resetPassword(pool, { userId: user.id, token, password });
    if (!isReset) return sendExpiredPage(res);
    res.send(renderSuccessPage(user));
  });

  router.use('/reset', (error, req, res, next) => {
    if (!isDatabaseUnavailableError(error)) return next(error);
    res.status(503).send(renderUnavailablePage());
  });

  return router;
}

module.exports = { createPasswordResetRouter };
