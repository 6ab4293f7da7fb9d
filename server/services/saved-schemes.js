const { createNotFoundError, createValidationError } = require('../utils/errors');
const { buildPage, buildPageSql, getPageValues } = require('../utils/pagination');
const { findShadesByIds } = require('./catalogue');

const PAGE_SQL = buildPageSql('created_at');
const COLUMNS = `
  id, name, room_template AS "roomTemplate", zone_shades AS "zoneShades", created_at AS "createdAt"`;

/** Adds `shades` to each scheme: those of its shades that still exist. */
async function attachShades(pool, schemes) {
  const shadeIds = schemes.flatMap((scheme) => Object.values(scheme.zoneShades));
  const shades = await findShadesByIds(pool, shadeIds);
  return schemes.map((scheme) => ({
    ...scheme,
    shades: shades.filter((shade) => Object.values(scheme.zoneShades).includes(shade.id)),
  }));
}

async function assertShadesExist(pool, zoneShades) {
  const shades = await findShadesByIds(pool, Object.values(zoneShades));
  const errors = Object.entries(zoneShades)
    .filter(([, shadeId]) => !shades.some((shade) => shade.id === shadeId))
    .map(([zone]) => ({
      field: `zoneShades.${zone}`,
      message: `The shade on the ${zone} is no longer in the range. Choose another.`,
    }));
  if (errors.length > 0) throw createValidationError(errors);
}

async function listSchemes(pool, accountId, page) {
  const { rows } = await pool.query(
    `SELECT ${COLUMNS}, ${PAGE_SQL.cursor} FROM saved_schemes
     WHERE ${PAGE_SQL.condition} AND account_id = $4 ${PAGE_SQL.orderAndLimit}`,
    [...getPageValues(page), accountId],
  );
  return buildPage(await attachShades(pool, rows), page);
}

async function saveScheme(pool, accountId, { name, roomTemplate, zoneShades }) {
  await assertShadesExist(pool, zoneShades);
  const { rows } = await pool.query(
    `INSERT INTO saved_schemes (account_id, name, room_template, zone_shades)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [accountId, name, roomTemplate, zoneShades],
  );
  const [scheme] = await attachShades(pool, rows);
  return scheme;
}

async function updateScheme(pool, accountId, { id, name, roomTemplate, zoneShades }) {
  if (zoneShades) await assertShadesExist(pool, zoneShades);
  const { rows } = await pool.query(
    `UPDATE saved_schemes
     SET name = coalesce($3, name), room_template = coalesce($4, room_template),
       zone_shades = coalesce($5, zone_shades)
     WHERE account_id = $1 AND id = $2 RETURNING ${COLUMNS}`,
    [accountId, id, name, roomTemplate, zoneShades],
  );
  if (rows.length === 0) throw createNotFoundError('scheme');
  const [scheme] = await attachShades(pool, rows);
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
