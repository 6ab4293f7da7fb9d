const { Router } = require('express');
const { body } = require('express-validator');
const {
  MALFORMED_MESSAGE,
  checkBoolean,
  checkEnum,
  checkText,
  validateInput,
} = require('../middleware/validate');
const { getAccount, requestDeletion, updateAccount } = require('../services/accounts');
const { savePushToken } = require('../services/sessions');
const { sendData } = require('./respond');

const MIN_PHONE_DIGIT_COUNT = 6;
const PUSH_TOKEN_PATTERN = /^[\w:.-]{1,1024}$/;

const validateProfile = validateInput(
  checkText(body('contactName', 'Enter your name.').optional()),
  checkText(body('firmName', "Enter your firm's name.").optional()),
  checkText(body('phone', 'Enter a phone number with at least 6 digits.').optional()).custom(
    (phone) => phone.match(/\p{Nd}/gu)?.length >= MIN_PHONE_DIGIT_COUNT,
  ),
  checkBoolean(body(['notifyOrders', 'notifyAnnouncements']).optional()),
);
const validatePushToken = validateInput(
  body('token', MALFORMED_MESSAGE).isString().bail().matches(PUSH_TOKEN_PATTERN),
  checkEnum(body('platform'), ['ios', 'android']),
);

function createMeRouter({ pool }) {
  const router = Router();

  router.get('/', async (req, res) => {
    sendData(res, await getAccount(pool, req.accountId));
  });

  router.patch('/', validateProfile, async (req, res) => {
    sendData(res, await updateAccount(pool, req.accountId, req.input));
  });

  router.put('/push-token', validatePushToken, async (req, res) => {
    await savePushToken(pool, req.sessionId, req.input);
    sendData(res);
  });

  router.post('/deletion-request', async (req, res) => {
    await requestDeletion(pool, req.accountId);
    sendData(res);
  });

  return router;
}

module.exports = { createMeRouter };
