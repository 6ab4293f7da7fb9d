const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const {
  assertBelowAddressLimit,
  findEqualAddress,
} = require('../../../server/utils/address-rules');
const {
  deleteRows,
  getRowById,
  insertAccountRow,
  listAccountRows,
  omitPrivateFields,
} = require('../collections');
const { listPublishedAnnouncements } = require('./announcements');
const { revokeSessions } = require('./auth');

function describeAccount({ data, account }) {
  const { password, active, deletionRequestedAt, ...profile } = account;
  const unreadAnnouncements = listPublishedAnnouncements(data).filter(({ isRead }) => !isRead);
  return { ...profile, unreadAnnouncementCount: unreadAnnouncements.length };
}

function listAddresses(req) {
  return listAccountRows(req, 'addresses').sort(
    (first, second) => second.isDefault - first.isDefault,
  );
}

function assignDefaultAddress(req, defaultAddress = listAddresses(req)[0]) {
  for (const address of listAddresses(req)) address.isDefault = address === defaultAddress;
}

function applyAddressInput(req, address) {
  const { label, lines, city, postcode, isDefault } = req.body;
  Object.assign(address, { label, lines, city, postcode });
  assignDefaultAddress(req, isDefault ? address : undefined);
  return omitPrivateFields(address);
}

const accountRouter = Router();

accountRouter.get('/me', (req, res) => sendData(res, describeAccount(req)));

accountRouter.patch('/me', (req, res) => {
  Object.assign(req.account, req.body);
  sendData(res, describeAccount(req));
});

accountRouter.put('/me/push-token', (req, res) => {
  const { token, platform } = req.body;
  const sessionId = req.session.id;
  deleteRows(req.data.pushTokens, (row) => row.token === token || row.sessionId === sessionId);
  insertAccountRow(req, 'pushTokens', { sessionId, token, platform });
  sendData(res);
});

accountRouter.post('/me/deletion-request', ({ data, account }, res) => {
  account.deletionRequestedAt = new Date().toISOString();
  revokeSessions(data, ({ accountId }) => accountId === account.id);
  sendData(res);
});

accountRouter.get('/addresses', (req, res) => {
  sendData(res, listAddresses(req).map(omitPrivateFields));
});

accountRouter.post('/addresses', (req, res) => {
  const equalAddress = findEqualAddress(listAddresses(req), req.body);
  if (equalAddress) return sendData(res, applyAddressInput(req, equalAddress), 201);

  assertBelowAddressLimit(listAddresses(req));
  const address = insertAccountRow(req, 'addresses', { isDefault: false });
  sendData(res, applyAddressInput(req, address), 201);
});

accountRouter.put('/addresses/:id', (req, res) => {
  sendData(res, applyAddressInput(req, getRowById(listAddresses(req), req.params.id, 'address')));
});

accountRouter.delete('/addresses/:id', (req, res) => {
  const address = getRowById(listAddresses(req), req.params.id, 'address');
  deleteRows(req.data.addresses, (row) => row === address);
  assignDefaultAddress(req);
  sendData(res);
});

module.exports = { accountRouter };
