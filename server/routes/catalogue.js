const compression = require('compression');
const { Router } = require('express');
const { query } = require('express-validator');
const { setCacheControl } = require('../middleware/cache-control');
const { ID_CHECK, MALFORMED_MESSAGE, checkUuid, validateInput } = require('../middleware/validate');
const { getShade, listFanDecks, listProducts, listShades } = require('../services/catalogue');
const { findCurrentEtag, refreshEtag } = require('../services/catalogue-etags');
const { sendData } = require('./respond');

// Express answers 304 to a matching ETag. "no-cache" makes clients revalidate before every use.
const CACHEABLE_LIST = [compression(), setCacheControl('private, no-cache')];

const validateShadeFilter = validateInput(
  checkUuid(query(['fanDeckId', 'productId']).optional()),
  query('fanDeckId', MALFORMED_MESSAGE).if(query('productId').not().exists()).exists(),
);

function createCatalogueRouter({ pool }) {
  const router = Router();

  /** For lists without prices. `readList` runs unless the client has the list's stored ETag. */
  async function sendListIfModified(req, res, listKey, readList) {
    const current = await findCurrentEtag(pool, listKey);
    if (current.etag) res.set('ETag', current.etag);
    if (req.fresh) return res.status(304).end();
    const list = await readList();
    res.set('ETag', await refreshEtag(pool, listKey, { current, list }));
    sendData(res, list);
  }

  router.get('/fan-decks', CACHEABLE_LIST, async (req, res) => {
    await sendListIfModified(req, res, 'fan-decks', () => listFanDecks(pool));
  });

  router.get('/shades', validateShadeFilter, CACHEABLE_LIST, async (req, res) => {
    const listKey = ['shades', req.input.fanDeckId, req.input.productId].join(':');
    await sendListIfModified(req, res, listKey, () => listShades(pool, req.input));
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
