const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const {
  buildFormula,
  samplePreviewHexes,
  sortShades,
} = require('../../../server/utils/catalogue-rules');
const { getRowById, matchesFilter } = require('../collections');

function listProducts(data) {
  return data.products
    .filter(({ active, packSizes }) => active && packSizes.length > 0)
    .map(({ active, ...product }) => product);
}

function listAvailableFormulas(data) {
  const tintableProducts = listProducts(data).filter(({ tintable }) => tintable);
  const productIds = new Set(tintableProducts.map(({ id }) => id));
  return data.formulas.filter(
    ({ productId, lines }) => productIds.has(productId) && lines.length > 0,
  );
}

/** With `productId`, lists only the shades that have a formula in that product. */
function listShades(data, { fanDeckId, productId } = {}) {
  const formulas = listAvailableFormulas(data).filter((row) =>
    matchesFilter(row.productId, productId),
  );
  const formulaShadeIds = new Set(formulas.map(({ shadeId }) => shadeId));
  const shades = data.shades
    .filter((shade) => matchesFilter(shade.fanDeckId, fanDeckId))
    .map((shade) => ({ ...shade, hasFormula: formulaShadeIds.has(shade.id) }));
  return sortShades(productId ? shades.filter(({ hasFormula }) => hasFormula) : shades);
}

function describeFanDeck(data, fanDeck) {
  const hexes = listShades(data, { fanDeckId: fanDeck.id }).map(({ hex }) => hex);
  return { ...fanDeck, shadeCount: hexes.length, previewHexes: samplePreviewHexes(hexes) };
}

const catalogueRouter = Router();

catalogueRouter.get('/fan-decks', ({ data }, res) => {
  const fanDecks = data.fanDecks.toSorted((first, second) => first.sortOrder - second.sortOrder);
  sendData(
    res,
    fanDecks.map((fanDeck) => describeFanDeck(data, fanDeck)),
  );
});

catalogueRouter.get('/shades', ({ data, query }, res) => sendData(res, listShades(data, query)));

catalogueRouter.get('/shades/:id', ({ data, params }, res) => {
  const shade = getRowById(listShades(data), params.id, 'shade');
  const formulas = listAvailableFormulas(data).filter(({ shadeId }) => shadeId === shade.id);
  sendData(res, {
    ...shade,
    fanDeckName: getRowById(data.fanDecks, shade.fanDeckId, 'fan deck').name,
    products: listProducts(data).filter(({ id }) => formulas.some((row) => row.productId === id)),
  });
});

catalogueRouter.get('/products', ({ data }, res) => sendData(res, listProducts(data)));

catalogueRouter.get('/formula', ({ data, query }, res) => {
  const { shadeId, productId } = query;
  const product = data.products.find(({ id }) => id === productId);
  const formula = listAvailableFormulas(data).find(
    (row) => row.shadeId === shadeId && row.productId === productId,
  );
  sendData(res, buildFormula(query, { ...product, lines: formula?.lines }));
});

module.exports = { catalogueRouter, listShades };
