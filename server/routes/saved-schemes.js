const { Router } = require('express');
const { body } = require('express-validator');
const {
  ID_CHECK,
  PAGE_CHECKS,
  checkEnum,
  checkText,
  isUuid,
  validateInput,
} = require('../middleware/validate');
const {
  deleteScheme,
  listSchemes,
  saveScheme,
  updateScheme,
} = require('../services/saved-schemes');
const { sendData } = require('./respond');

const ROOM_TEMPLATES = ['living-room', 'bedroom', 'kitchen', 'dining-room', 'study', 'house-front'];
const ZONES = ['walls', 'trim', 'ceiling'];
const MAX_NAME_LENGTH = 40;

function isZoneShadeMap(zoneShades) {
  const entries = Object.entries(zoneShades ?? {});
  return (
    entries.length > 0 &&
    entries.every(([zone, shadeId]) => ZONES.includes(zone) && isUuid(shadeId))
  );
}

function normalizeZoneShades(zoneShades) {
  return Object.fromEntries(
    Object.entries(zoneShades).map(([zone, shadeId]) => [zone, shadeId.toLowerCase()]),
  );
}

function createSchemeChecks() {
  return [
    checkText(body('name', 'Give this scheme a name.'), MAX_NAME_LENGTH),
    checkEnum(body('roomTemplate'), ROOM_TEMPLATES),
    body('zoneShades', 'Choose a shade for the walls, trim or ceiling.')
      .custom(isZoneShadeMap)
      .bail()
      .customSanitizer(normalizeZoneShades),
  ];
}

const validateScheme = validateInput(createSchemeChecks());
const validateChanges = validateInput(
  ID_CHECK,
  createSchemeChecks().map((chain) => chain.optional()),
);

function createSavedSchemesRouter({ pool }) {
  const router = Router();

  router.get('/', validateInput(PAGE_CHECKS), async (req, res) => {
    sendData(res, await listSchemes(pool, req.accountId, req.input));
  });

  router.post('/', validateScheme, async (req, res) => {
    sendData(res, await saveScheme(pool, req.accountId, req.input), 201);
  });

  router.patch('/:id', validateChanges, async (req, res) => {
    sendData(res, await updateScheme(pool, req.accountId, req.input));
  });

  router.delete('/:id', validateInput(ID_CHECK), async (req, res) => {
    await deleteScheme(pool, req.accountId, req.input.id);
    sendData(res);
  });

  return router;
}

module.exports = { createSavedSchemesRouter };
