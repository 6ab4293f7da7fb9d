const { Router } = require('express');

const { sendData } = require('../../../server/routes/respond');
const { getPage, getRowById } = require('../collections');

function listPublishedAnnouncements(data) {
  return data.announcements.filter(
    ({ publishedAt }) => publishedAt && new Date(publishedAt) <= new Date(),
  );
}

function getAnnouncement({ data, params }) {
  return getRowById(listPublishedAnnouncements(data), params.id, 'update');
}

const announcementsRouter = Router();

announcementsRouter.get('/announcements', ({ data, query }, res) => {
  sendData(res, getPage(listPublishedAnnouncements(data), query, 'publishedAt'));
});

announcementsRouter.get('/announcements/:id', (req, res) => sendData(res, getAnnouncement(req)));

// Unlike the real server, the mock shares one read state between its accounts.
announcementsRouter.put('/announcements/:id/read', (req, res) => {
  sendData(res, Object.assign(getAnnouncement(req), { isRead: true }));
});

module.exports = { announcementsRouter, listPublishedAnnouncements };
