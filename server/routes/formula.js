const { Router } = require('express');
const { query } = require('express-validator');
const { checkUuid, validateInput } = require('../middleware/validate');
const { getFormula } = require('../services/formulas');
const { sendData } = require('./respond');

const validateSelection = validateInput(checkUuid(query(['shadeId', 'productId', 'packSizeId'])));

function createFormulaRouter({ pool }) {
  const router = Router();

  router.get('/', validateSelection, async (req, res) => {
    sendData(res, await getFormula(pool, req.input));
  });

  return router;
}

module.exports = { createFormulaRouter };
