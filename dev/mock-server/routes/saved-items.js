const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const { getLineKey } = require('../../../server/utils/cart-rules');
const { ApiError } = require('../../../server/utils/errors');
const { buildRecipe, compareRecipe } = require('../../../server/utils/recipes');
const { assertShadesExist, attachShades } = require('../../../server/utils/scheme-rules');
const { findPricedItem } = require('../carts');
const {
  deleteRows,
  getPage,
  getRowById,
  insertAccountRow,
  listAccountRows,
  omitPrivateFields,
} = require('../collections');
const { listShades } = require('./catalogue');

function describeSavedFormula(data, row) {
  const item = row.shadeId ? findPricedItem(data, row) : undefined;
  return { ...omitPrivateFields(row), ...compareRecipe(row.recipe, item) };
}

function listSavedFormulas(req) {
  return listAccountRows(req, 'savedFormulas').map((row) => describeSavedFormula(req.data, row));
}

function describeScheme(data, row) {
  return attachShades(omitPrivateFields(row), listShades(data));
}

function getScheme(req) {
  return getRowById(listAccountRows(req, 'savedSchemes'), req.params.id, 'scheme');
}

const savedItemsRouter = Router();

savedItemsRouter.get('/saved-formulas', (req, res) => {
  sendData(res, getPage(listSavedFormulas(req), req.query));
});

savedItemsRouter.post('/saved-formulas', (req, res) => {
  const item = findPricedItem(req.data, req.body);
  if (!item?.isAvailable) throw new ApiError('formula_not_available');
  const label = req.body.label?.trim() || null;
  const duplicate = listSavedFormulas(req).find(
    (saved) => getLineKey(saved) === getLineKey(item) && saved.label === label && !saved.isChanged,
  );
  if (duplicate) return sendData(res, duplicate, 201);

  const row = insertAccountRow(req, 'savedFormulas', {
    shadeId: item.shadeId,
    productId: item.productId,
    packSizeId: item.packSizeId,
    label,
    recipe: buildRecipe(item),
    createdAt: new Date().toISOString(),
  });
  sendData(res, describeSavedFormula(req.data, row), 201);
});

savedItemsRouter.delete('/saved-formulas/:id', (req, res) => {
  const { id } = getRowById(listSavedFormulas(req), req.params.id, 'saved formula');
  deleteRows(req.data.savedFormulas, (row) => row.id === id);
  sendData(res);
});

savedItemsRouter.get('/saved-schemes', (req, res) => {
  const schemes = listAccountRows(req, 'savedSchemes').map((row) => describeScheme(req.data, row));
  sendData(res, getPage(schemes, req.query));
});

savedItemsRouter.post('/saved-schemes', (req, res) => {
  const { name, roomTemplate, zoneShades } = req.body;
  assertShadesExist(zoneShades, req.data.shades);
  const createdAt = new Date().toISOString();
  const scheme = insertAccountRow(req, 'savedSchemes', {
    name: name.trim(),
    roomTemplate,
    zoneShades,
    createdAt,
  });
  sendData(res, describeScheme(req.data, scheme), 201);
});

savedItemsRouter.patch('/saved-schemes/:id', (req, res) => {
  const scheme = getScheme(req);
  assertShadesExist(req.body.zoneShades ?? {}, req.data.shades);
  const { name, roomTemplate, zoneShades } = { ...scheme, ...req.body };
  Object.assign(scheme, { name: name.trim(), roomTemplate, zoneShades });
  sendData(res, describeScheme(req.data, scheme));
});

savedItemsRouter.delete('/saved-schemes/:id', (req, res) => {
  const scheme = getScheme(req);
  deleteRows(req.data.savedSchemes, (row) => row === scheme);
  sendData(res);
});

module.exports = { savedItemsRouter };
