const { createNotFoundError } = require('../utils/errors');
const { buildPage, buildPageSql, getPageValues } = require('../utils/pagination');

const PAGE_SQL = buildPageSql('published_at');
const COLUMNS = `
  id, type, title, body, image_url AS "imageUrl", published_at AS "publishedAt",
  read_at IS NOT NULL AS "isRead"`;

async function listAnnouncements(pool, accountId, page) {
  const { rows } = await pool.query(
    `SELECT ${COLUMNS}, ${PAGE_SQL.cursor}
     FROM announcements LEFT JOIN announcement_reads ON announcement_id = id AND account_id = $4
     WHERE ${PAGE_SQL.condition} AND published_at <= now() ${PAGE_SQL.orderAndLimit}`,
    [...getPageValues(page), accountId],
  );
  return buildPage(rows, page);
}

async function getAnnouncement(pool, accountId, announcementId) {
  const { rows } = await pool.query(
    `SELECT ${COLUMNS}
     FROM announcements LEFT JOIN announcement_reads ON announcement_id = id AND account_id = $1
     WHERE id = $2 AND published_at <= now()`,
    [accountId, announcementId],
  );
  if (rows.length === 0) throw createNotFoundError('update');
  return rows[0];
}

async function markAnnouncementRead(pool, accountId, announcementId) {
  await pool.query(
    `INSERT INTO announcement_reads (account_id, announcement_id)
     SELECT $1, id FROM announcements WHERE id = $2 AND published_at <= now()
     ON CONFLICT DO NOTHING`,
    [accountId, announcementId],
  );
  return getAnnouncement(pool, accountId, announcementId);
}

module.exports = { listAnnouncements, getAnnouncement, markAnnouncementRead };
