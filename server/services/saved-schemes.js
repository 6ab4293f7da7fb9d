const { createNotFoundError } = require('../utils/errors');
const { buildPage, buildPageSql, getPageValues } = require('../utils/pagination');
const { assertShadesExist, attachShades } = require('../utils/scheme-rules');
const { findShadesByIds } = require('./catalogue');

const PAGE_SQL = buildPageSql('created_at');
const COLUMNS = `
  id, name, room_template AS "roomTemplate", zone_shades AS "zoneShades", created_at AS "createdAt"`;

async function describeSchemes(pool, rows) {
  const shadeIds = rows.flatMap((row) => Object.values(row.zoneShades));
  const shades = await findShadesByIds(pool, shadeIds);
  return rows.map((row) => attachShades(row, shades));
}

async function validateZoneShades(pool, zoneShades) {
  assertShadesExist(zoneShades, await findShadesByIds(pool, Object.values(zoneShades)));
}

async function listSchemes(pool, accountId, page) {
  const { rows } = await pool.query(
    `SELECT ${COLUMNS}, ${PAGE_SQL.cursor} FROM saved_schemes
     WHERE ${PAGE_SQL.condition} AND account_id = $4 ${PAGE_SQL.orderAndLimit}`,
    [...getPageValues(page), accountId],
  );
  return buildPage(await describeSchemes(pool, rows), page);
}

async function saveScheme(pool, accountId, { name, roomTemplate, zoneShades }) {
  await validateZoneShades(pool, zoneShades);
  const { rows } = await pool.query(
    `INSERT INTO saved_schemes (account_id, name, room_template, zone_shades)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [accountId, name, roomTemplate, zoneShades],
  );
  const [scheme] = await describeSchemes(pool, rows);
  return scheme;
}

async function updateScheme(pool, accountId, { id, name, roomTemplate, zoneShades }) {
  if (zoneShades) await validateZoneShades(pool, zoneShades);
  const { rows } = await pool.query(
    `UPDATE saved_schemes
     SET name = coalesce($3, name), room_template = coalesce($4, room_template),
       zone_shades = coalesce($5, zone_shades)
     WHERE account_id = $1 AND id = $2 RETURNING ${COLUMNS}`,
    [accountId, id, name, roomTemplate, zoneShades],
  );
  if (rows.length === 0) throw createNotFoundError('scheme');
  const [scheme] = await describeSchemes(pool, rows);
  return scheme;
}

async function deleteScheme(pool, accountId, schemeId) {
  const { rowCount } = await pool.query(
    'DELETE FROM saved_schemes WHERE account_id = $1 AND id = $2',
    [accountId, schemeId],
  );
  if (rowCount === 0) throw createNotFoundError('scheme');
}

module.exports = { listSchemes, saveScheme, updateScheme, deleteScheme };
