const compression = require('compression');
const { Router } = require('express');
const { query } = require('express-validator');
const { setCacheControl } = require('../middleware/cache-control');
const { ID_CHECK, MALFORMED_MESSAGE, checkUuid, validateInput } = require('../middleware/validate');
const { getShade, listFanDecks, listProducts, listShades } = require('../services/catalogue');
const { sendData } = require('./respond');

// Express adds the ETag and answers 304. "no-cache" makes clients revalidate before every use.
const CACHEABLE_LIST = [compression(), setCacheControl('private, no-cache')];

const validateShadeFilter = validateInput(
  checkUuid(query(['fanDeckId', 'productId']).optional()),
  query('fanDeckId', MALFORMED_MESSAGE).if(query('productId').not().exists()).exists(),
);

function createCatalogueRouter({ pool }) {
  const router = Router();

  router.get('/fan-decks', CACHEABLE_LIST, async (req, res) => {
    sendData(res, await listFanDecks(pool));
  });

  router.get('/shades', validateShadeFilter, CACHEABLE_LIST, async (req, res) => {
    sendData(res, await listShades(pool, req.input));
  });

  router.get('/shades/:id', validateInput(ID_CHECK), async (req, res) => {
    sendData(res, await getShade(pool, req.input.id));
  });

  router.get('/products', CACHEABLE_LIST, async (req, res) => {
    sendData(res, await listProducts(pool));
  });

  return router;
}

module.exports = { createCatalogueRouter };
