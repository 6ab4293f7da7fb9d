const { Router } = require('express');
const { ID_CHECK, PAGE_CHECKS, validateInput } = require('../middleware/validate');
const {
  getAnnouncement,
  listAnnouncements,
  markAnnouncementRead,
} = require('../services/announcements');
const { sendData } = require('./respond');

function createAnnouncementsRouter({ pool }) {
  const router = Router();

  router.get('/', validateInput(PAGE_CHECKS), async (req, res) => {
    sendData(res, await listAnnouncements(pool, req.accountId, req.input));
  });

  router.get('/:id', validateInput(ID_CHECK), async (req, res) => {
    sendData(res, await getAnnouncement(pool, req.accountId, req.input.id));
  });

  router.put('/:id/read', validateInput(ID_CHECK), async (req, res) => {
    sendData(res, await markAnnouncementRead(pool, req.accountId, req.input.id));
  });

  return router;
}

module.exports = { createAnnouncementsRouter };
