const { randomUUID } = require('node:crypto');
const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const { ApiError } = require('../../../server/utils/errors');
const { deleteRows } = require('../collections');

function isActivated(account) {
  return account.active && !account.deletionRequestedAt;
}

function getSessionAccount(data, session) {
  return data.accounts.find(({ id }) => id === session.accountId);
}

function hasRefreshToken(session, refreshToken) {
  return [session.refreshToken, session.previousRefreshToken].includes(refreshToken);
}

function issueTokens(session, previousRefreshToken) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  session.accessTokens.push(tokens.accessToken);
  Object.assign(session, { refreshToken: tokens.refreshToken, previousRefreshToken });
  return tokens;
}

function revokeSessions(data, isMatch) {
  deleteRows(data.sessions, isMatch);
  deleteRows(data.pushTokens, ({ sessionId }) => !data.sessions.some(({ id }) => id === sessionId));
}

/** Sets `req.session` and `req.account`. */
function authenticateRequest(req, res, next) {
  const accessToken = req.get('authorization')?.replace('Bearer ', '');
  req.session = req.data.sessions.find(({ accessTokens }) => accessTokens.includes(accessToken));
  if (!req.session) throw new ApiError('unauthorized');
  req.account = getSessionAccount(req.data, req.session);
  if (!isActivated(req.account)) throw new ApiError('not_activated');
  next();
}

const authRouter = Router();

authRouter.post('/auth/login', ({ data, body }, res) => {
  const account = data.accounts.find(
    ({ email, password }) =>
      email === body.email.trim().toLowerCase() && password === body.password,
  );
  if (!account) throw new ApiError('invalid_credentials');
  if (!isActivated(account)) throw new ApiError('not_activated');
  const session = { id: randomUUID(), accountId: account.id, accessTokens: [] };
  data.sessions.push(session);
  sendData(res, issueTokens(session, null));
});

authRouter.post('/auth/refresh', ({ data, body }, res) => {
  const session = data.sessions.find((candidate) => hasRefreshToken(candidate, body.refreshToken));
  if (!session || !isActivated(getSessionAccount(data, session)))
    throw new ApiError('unauthorized');
  sendData(res, issueTokens(session, body.refreshToken));
});

authRouter.post('/auth/logout', ({ data, body }, res) => {
  revokeSessions(data, (session) => hasRefreshToken(session, body.refreshToken));
  sendData(res);
});

authRouter.post('/auth/forgot', (req, res) => sendData(res));

module.exports = { authRouter, authenticateRequest, revokeSessions };
