// Builds a valid request for any operation in openapi.yaml, so that a test can cover all of them.
const { randomUUID } = require('node:crypto');
const { createResetToken } = require('../../services/password-resets');
const { createApiClient } = require('./api-client');
const { prepareCheckout, redeemGift } = require('./dealer-actions');
const { createAnnouncement, createGift, createOrder, readRow, updateRow } = require('./factories');
const { openApi } = require('./openapi');

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    operationId: operation.operationId,
    method,
    path,
    resourceName: path.split('/')[1],
    isPublic: operation.security?.length === 0,
    contentType: Object.keys(operation.requestBody?.content ?? {})[0],
    parameters: (operation.parameters ?? []).map((parameter) =>
      parameter.$ref ? openApi.components.parameters[parameter.$ref.split('/').at(-1)] : parameter,
    ),
  })),
);

const ADDRESS = {
  label: 'Site',
  lines: '2 Mill Lane',
  city: 'Pune',
  postcode: '411019',
  isDefault: true,
};

function buildScheme({ shadeId }, name) {
  return { name, roomTemplate: 'bedroom', zoneShades: { walls: shadeId } };
}

const BODY_BUILDERS = {
  signIn: ({ client }) => ({ email: client.account.email, password: client.account.password }),
  refreshTokens: ({ client }) => ({ refreshToken: client.refreshToken }),
  signOut: ({ client }) => ({ refreshToken: client.refreshToken }),
  requestPasswordReset: ({ client }) => ({ email: client.account.email }),
  resetPassword: ({ resetToken }) => ({ token: resetToken, password: 'a-new-password' }),
  updateAccount: () => ({
    contactName: 'Meera Nair',
    firmName: 'Sunrise Hardware',
    phone: '020 5550 2318',
    notifyOrders: false,
    notifyAnnouncements: false,
  }),
  savePushToken: () => ({ token: randomUUID(), platform: 'ios' }),
  createAddress: () => ({ ...ADDRESS }),
  updateAddress: () => ({ ...ADDRESS }),
  replaceCart: ({ cartVersion, selection: { packSizeId, shadeId } }) => ({
    version: cartVersion,
    items: [{ packSizeId, shadeId, quantity: 2 }],
  }),
  placeOrder: ({ cartVersion, rowIds }) => ({
    cartVersion,
    addressId: rowIds.addresses,
    note: 'Back gate',
  }),
  saveFormula: ({ selection }) => ({ ...selection, label: 'Flat 4' }),
  saveScheme: ({ selection }) => buildScheme(selection, 'Client B'),
  updateScheme: ({ selection }) => buildScheme(selection, 'Client B'),
  redeemGift: ({ rowIds }) => ({ giftId: rowIds.gifts, quantity: 1 }),
};

/** Signs in a new account that has a row of every resource. `rowIds` has their ids by resource. */
async function createPopulatedAccount(context) {
  const { pool } = context;
  const { client, selection, checkout } = await prepareCheckout(context);
  const { id: accountId, authUid: userId } = client.account;
  const gift = await createGift(pool, { pointsCost: 1, stock: 1000 });
  await updateRow(pool, 'accounts', accountId, { pointsBalance: 1000 });
  await redeemGift(client, gift, 1);
  const savedFormula = await client.post('/saved-formulas', selection);
  const savedScheme = await client.post('/saved-schemes', buildScheme(selection, 'Client A'));
  const rowIds = {
    addresses: checkout.addressId,
    announcements: (await createAnnouncement(pool)).id,
    gifts: gift.id,
    orders: (await createOrder(pool, { accountId })).id,
    'saved-formulas': savedFormula.body.data.id,
    'saved-schemes': savedScheme.body.data.id,
    shades: selection.shadeId,
  };
  const { token: resetToken } = await createResetToken(pool, { userId, kind: 'reset' });
  return { client, selection, rowIds, resetToken };
}

/** Returns `{ accessToken, path, query, header, body }`. Parameters without a value are undefined. */
async function buildValidRequest(context, operation, populatedAccount) {
  const { client, selection, rowIds, resetToken } = populatedAccount;
  const { cartVersion } = await readRow(context.pool, 'accounts', client.account.id);
  const parameterValues = {
    ...selection,
    id: rowIds[operation.resourceName],
    token: resetToken,
    'Idempotency-Key': randomUUID(),
  };
  const body = BODY_BUILDERS[operation.operationId]?.({ ...populatedAccount, cartVersion });
  const request = { accessToken: client.accessToken, path: {}, query: {}, header: {}, body };
  for (const { in: location, name } of operation.parameters) {
    request[location][name] = parameterValues[name];
  }
  return request;
}

function formatParameter(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

/** An array repeats its parameter. */
function encodeParameters(parameters) {
  const entries = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, formatParameter(item)]));
  return new URLSearchParams(entries).toString();
}

function sendOperation(context, operation, { accessToken, path, query, header, body }) {
  const { method, contentType } = operation;
  const pathname = operation.path.replace('{id}', encodeURIComponent(formatParameter(path.id)));
  const headers = contentType ? { 'Content-Type': contentType } : {};
  for (const [name, value] of Object.entries(header)) {
    if (value !== undefined) headers[name] = encodeURIComponent(formatParameter(value));
  }
  const payload = contentType?.endsWith('urlencoded')
    ? encodeParameters(body ?? {})
    : JSON.stringify(body);
  const { sendRequest } = createApiClient(context.url, accessToken);
  return sendRequest(method, `${pathname}?${encodeParameters(query)}`, payload, headers);
}

module.exports = { OPERATIONS, createPopulatedAccount, buildValidRequest, sendOperation };
