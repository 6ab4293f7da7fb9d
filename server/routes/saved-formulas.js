const { Router } = require('express');
const { body } = require('express-validator');
const {
  ID_CHECK,
  MALFORMED_MESSAGE,
  PAGE_CHECKS,
  checkOptionalText,
  checkUuid,
  validateInput,
} = require('../middleware/validate');
const {
  deleteSavedFormula,
  listSavedFormulas,
  saveFormula,
} = require('../services/saved-formulas');
const { sendData } = require('./respond');

const validateFormula = validateInput(
  checkUuid(body(['shadeId', 'productId', 'packSizeId'])),
  checkOptionalText(body('label', MALFORMED_MESSAGE)),
);

function createSavedFormulasRouter({ pool }) {
  const router = Router();

  router.get('/', validateInput(PAGE_CHECKS), async (req, res) => {
    sendData(res, await listSavedFormulas(pool, req.accountId, req.input));
  });

  router.post('/', validateFormula, async (req, res) => {
    sendData(res, await saveFormula(pool, req.accountId, req.input), 201);
  });

  router.delete('/:id', validateInput(ID_CHECK), async (req, res) => {
    await deleteSavedFormula(pool, req.accountId, req.input.id);
    sendData(res);
  });

  return router;
}

module.exports = { createSavedFormulasRouter };
