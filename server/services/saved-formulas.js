const { getLineKey, indexLines } = require('../utils/cart-rules');
const { ApiError, createNotFoundError } = require('../utils/errors');
const { buildPage, buildPageSql, getPageValues } = require('../utils/pagination');
const { buildRecipe, compareRecipe } = require('../utils/recipes');
const { findPricedItems } = require('./formulas');

const PAGE_SQL = buildPageSql('created_at');
const COLUMNS = `
  id, shade_id AS "shadeId", product_id AS "productId", pack_size_id AS "packSizeId", label,
  recipe_snapshot AS recipe, created_at AS "createdAt"`;

function describeSavedFormula(row, item) {
  // A row inserted from the console has no snapshot, and shows today's recipe.
  const recipe = row.recipe ?? buildRecipe(item);
  return { ...row, recipe, ...compareRecipe(recipe, item) };
}

async function listSavedFormulas(pool, accountId, page) {
  const { rows } = await pool.query(
    `SELECT ${COLUMNS}, ${PAGE_SQL.cursor} FROM saved_formulas
     WHERE ${PAGE_SQL.condition} AND account_id = $4
       AND (recipe_snapshot IS NOT NULL OR (shade_id, pack_size_id) IS NOT NULL)
     ${PAGE_SQL.orderAndLimit}`,
    [...getPageValues(page), accountId],
  );
  const rowsWithShade = rows.filter((row) => row.shadeId);
  const itemsByKey = indexLines(await findPricedItems(pool, rowsWithShade));
  const savedFormulas = rows.map((row) =>
    describeSavedFormula(row, itemsByKey.get(getLineKey(row))),
  );
  return buildPage(savedFormulas, page);
}

/** Saving the same recipe under the same label again returns the existing row, with today's names. */
async function saveFormula(database, accountId, { shadeId, productId, packSizeId, label }) {
  const [item] = await findPricedItems(database, [{ packSizeId, shadeId }]);
  if (!item?.isAvailable || item.productId !== productId) {
    throw new ApiError('formula_not_available');
  }
  const { rows } = await database.query(
    `INSERT INTO saved_formulas (account_id, shade_id, product_id, pack_size_id, label, recipe_snapshot)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (account_id, shade_id, pack_size_id, coalesce(label, ''), md5(recipe_snapshot ->> 'lines'))
     DO UPDATE SET recipe_snapshot = excluded.recipe_snapshot
     RETURNING ${COLUMNS}`,
    [accountId, shadeId, productId, packSizeId, label, buildRecipe(item)],
  );
  return describeSavedFormula(rows[0], item);
}

async function deleteSavedFormula(pool, accountId, savedFormulaId) {
  const { rowCount } = await pool.query(
    'DELETE FROM saved_formulas WHERE account_id = $1 AND id = $2',
    [accountId, savedFormulaId],
  );
  if (rowCount === 0) throw createNotFoundError('saved formula');
}

module.exports = { listSavedFormulas, saveFormula, deleteSavedFormula };
