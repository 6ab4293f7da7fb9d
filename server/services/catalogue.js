const { samplePreviewHexes, sortShades } = require('../utils/catalogue-rules');
const { createNotFoundError } = require('../utils/errors');

const SHADE_COLUMNS = `
  id, fan_deck_id AS "fanDeckId", code, name, upper(hex) AS hex,
  EXISTS (
    SELECT FROM formula_lines JOIN tintable_products ON tintable_products.id = product_id
    WHERE shade_id = shades.id
  ) AS "hasFormula"`;

// Products without an active pack size drop out at the join.
function buildProductsSql(condition) {
  return `
    SELECT products.id, products.name, category, image_url AS "imageUrl", tintable,
      base_name AS "baseName", coverage_sq_m_per_litre::text AS "coverageSqMPerLitre",
      json_agg(
        json_build_object(
          'id', pack_sizes.id, 'volumeMl', volume_ml,
          'basePrice', base_price::text, 'taxRate', tax_rate::text
        )
        ORDER BY volume_ml
      ) AS "packSizes"
    FROM products JOIN pack_sizes ON pack_sizes.product_id = products.id
    WHERE products.active AND pack_sizes.active AND ${condition}
    GROUP BY products.id
    ORDER BY products.sort_order, products.name, base_name`;
}

const LIST_PRODUCTS_SQL = buildProductsSql('true');

const GET_SHADE_SQL = `
  SELECT ${SHADE_COLUMNS},
    (SELECT name FROM fan_decks WHERE fan_decks.id = fan_deck_id) AS "fanDeckName",
    (
      SELECT coalesce(json_agg(product), '[]')
      FROM (${buildProductsSql(
        'tintable AND products.id IN (SELECT product_id FROM formula_lines WHERE shade_id = $1)',
      )}) product
    ) AS products
  FROM shades WHERE id = $1`;

const LIST_FAN_DECKS_SQL = `
  SELECT id, name, sort_order AS "sortOrder",
    to_json(ARRAY(
      SELECT upper(hex) FROM shades WHERE fan_deck_id = fan_decks.id ORDER BY code
    )) AS hexes
  FROM fan_decks ORDER BY sort_order, name`;

async function listFanDecks(pool) {
  const { rows } = await pool.query(LIST_FAN_DECKS_SQL);
  return rows.map(({ hexes, ...fanDeck }) => ({
    ...fanDeck,
    shadeCount: hexes.length,
    previewHexes: samplePreviewHexes(hexes),
  }));
}

async function listShades(pool, { fanDeckId, productId }) {
  const { rows } = await pool.query(
    `SELECT ${SHADE_COLUMNS} FROM shades
     WHERE ($1::uuid IS NULL OR fan_deck_id = $1)
       AND ($2::uuid IS NULL OR id = ANY (ARRAY(
         SELECT shade_id FROM formula_lines JOIN tintable_products ON tintable_products.id = product_id
         WHERE product_id = $2
       )))
     ORDER BY code`,
    [fanDeckId, productId],
  );
  return sortShades(rows);
}

async function findShadesByIds(pool, shadeIds) {
  const { rows } = await pool.query(`SELECT ${SHADE_COLUMNS} FROM shades WHERE id = ANY ($1)`, [
    shadeIds,
  ]);
  return rows;
}

async function getShade(pool, shadeId) {
  const { rows } = await pool.query({ name: 'get-shade', text: GET_SHADE_SQL, values: [shadeId] });
  if (rows.length === 0) throw createNotFoundError('shade');
  return rows[0];
}

async function listProducts(pool) {
  return (await pool.query(LIST_PRODUCTS_SQL)).rows;
}

module.exports = { listFanDecks, listShades, findShadesByIds, getShade, listProducts };
