const { Router } = require('express');
const { body } = require('express-validator');
const { ID_CHECK, checkBoolean, checkText, validateInput } = require('../middleware/validate');
const {
  createAddress,
  deleteAddress,
  listAddresses,
  updateAddress,
} = require('../services/addresses');
const { sendData } = require('./respond');

const ADDRESS_CHECKS = [
  checkText(body('label', 'Give this address a name.')),
  checkText(body('lines', 'Enter the street address.')),
  checkText(body('city', 'Enter the town or city.')),
  checkText(body('postcode', 'Enter the postcode.')),
  checkBoolean(body('isDefault').optional()),
];

function createAddressesRouter({ pool }) {
  const router = Router();

  router.get('/', async (req, res) => {
    sendData(res, await listAddresses(pool, req.accountId));
  });

  router.post('/', validateInput(ADDRESS_CHECKS), async (req, res) => {
    sendData(res, await createAddress(pool, req.accountId, req.input), 201);
  });

  router.put('/:id', validateInput(ID_CHECK, ADDRESS_CHECKS), async (req, res) => {
    sendData(res, await updateAddress(pool, req.accountId, req.input));
  });

  router.delete('/:id', validateInput(ID_CHECK), async (req, res) => {
    await deleteAddress(pool, req.accountId, req.input.id);
    sendData(res);
  });

  return router;
}

module.exports = { createAddressesRouter };
