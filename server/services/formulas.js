const { buildFormula } = require('../utils/catalogue-rules');
const { priceFormula } = require('../utils/pricing');

/** A JSON array of a formula's lines, largest amount first; null if it has none. */
function buildFormulaLinesSql(shadeIdSql) {
  return `(
    SELECT json_agg(
      json_build_object(
        'colorantCode', colorants.code, 'colorantName', colorants.name, 'colorantHex', colorants.hex,
        'mlPerLitre', ml_per_litre::text, 'pricePerMl', price_per_ml::text
      )
      ORDER BY ml_per_litre DESC, colorants.code
    )
    FROM formula_lines JOIN colorants ON colorants.id = colorant_id
    WHERE formula_lines.shade_id = ${shadeIdSql} AND formula_lines.product_id = products.id
  )`;
}

// An item is a pack size with an optional shade. These fragments describe the rows of any relation
// that is named "item" and has the columns pack_size_id and shade_id.
const ITEM_COLUMNS = `
  item.pack_size_id AS "packSizeId", item.shade_id AS "shadeId", products.id AS "productId",
  products.name AS "productName", base_name AS "baseName", image_url AS "imageUrl",
  volume_ml AS "volumeMl", shades.code AS "shadeCode", shades.name AS "shadeName",
  upper(shades.hex) AS "shadeHex",
  products.active AND pack_sizes.active AND (item.shade_id IS NULL OR tintable AND EXISTS (
    SELECT FROM formula_lines
    WHERE formula_lines.shade_id = item.shade_id AND formula_lines.product_id = products.id
  )) AS "isAvailable"`;
const ITEM_JOINS = `
  JOIN pack_sizes ON pack_sizes.id = item.pack_size_id
  JOIN products ON products.id = pack_sizes.product_id
  LEFT JOIN shades ON shades.id = item.shade_id`;

// The subqueries hide the arrays' length from the planner. Otherwise it rates a plan for fewer than
// ten items cheaper than the prepared one, and plans every such call again.
const FIND_PRICED_ITEMS_SQL = `
  SELECT ${ITEM_COLUMNS}, base_price AS "basePrice", tax_rate AS "taxRate",
    ${buildFormulaLinesSql('item.shade_id')} AS lines
  FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) AS item (pack_size_id, shade_id)
  ${ITEM_JOINS}`;

const GET_FORMULA_SQL = `
  SELECT base_name AS "baseName", ${buildFormulaLinesSql('$1')} AS lines,
    (
      SELECT json_agg(
        json_build_object(
          'id', id, 'volumeMl', volume_ml,
          'basePrice', base_price::text, 'taxRate', tax_rate::text
        )
        ORDER BY volume_ml
      )
      FROM pack_sizes WHERE product_id = products.id AND pack_sizes.active
    ) AS "packSizes"
  FROM products WHERE id = $2 AND active AND tintable`;

/** Returns items at their live price, in any order. An unknown pack size is left out. */
async function findPricedItems(database, items) {
  if (items.length === 0) return [];
  const { rows } = await database.query({
    name: 'find-priced-items',
    text: FIND_PRICED_ITEMS_SQL,
    values: [items.map((item) => item.packSizeId), items.map((item) => item.shadeId)],
  });
  return rows.map(({ basePrice, lines, ...item }) => {
    const formula = priceFormula({ volumeMl: item.volumeMl, basePrice, lines: lines ?? [] });
    return { unitPrice: formula.unitPrice, formula, ...item };
  });
}

async function getFormula(pool, selection) {
  const { rows } = await pool.query({
    name: 'get-formula',
    text: GET_FORMULA_SQL,
    values: [selection.shadeId, selection.productId],
  });
  return buildFormula(selection, rows[0] ?? {});
}

module.exports = { ITEM_COLUMNS, ITEM_JOINS, findPricedItems, getFormula };
