const { createReferenceCheck } = require('./checks');
const { COLORANT, PRODUCT, SHADE, buildStoredRowJoin } = require('./entities');

// Even an equal amount is refused: the row may be a copy or a second dose.
const REPEATED_COLORANT_CHECK = {
  column: 'colorant_code',
  sql: `
    SELECT row_number, colorant_code,
      format('Row %s has this colorant in the same formula. Keep one row.', first_row_number)
    FROM staged_rows JOIN (
      SELECT deck, shade_code, product, base, colorant_code, min(row_number) AS first_row_number
      FROM staged_rows
      GROUP BY deck, shade_code, product, base, colorant_code
      HAVING count(*) > 1
    ) repeated USING (deck, shade_code, product, base, colorant_code)
    WHERE row_number > first_row_number`,
};

// Writes only the lines that differ, so an unchanged formula keeps its rows.
const REPLACE_FORMULAS_SQL = `
  WITH file_lines AS (
    SELECT shades.id AS shade_id, products.id AS product_id, colorants.id AS colorant_id,
      ml_per_litre AS new_amount
    FROM staged_rows
    ${buildStoredRowJoin(SHADE, 'shades')}
    ${buildStoredRowJoin(PRODUCT, 'products')}
    ${buildStoredRowJoin(COLORANT, 'colorants')}
  ), stored_lines AS (
    SELECT id, shade_id, product_id, colorant_id, ml_per_litre AS old_amount
    FROM formula_lines
    WHERE (shade_id, product_id) IN (SELECT shade_id, product_id FROM file_lines)
  ), lines AS (
    SELECT * FROM file_lines FULL JOIN stored_lines USING (shade_id, product_id, colorant_id)
  ), deleted AS (
    DELETE FROM formula_lines USING lines
    WHERE formula_lines.id = lines.id AND new_amount IS NULL
  ), updated AS (
    UPDATE formula_lines SET ml_per_litre = new_amount
    FROM lines
    WHERE formula_lines.id = lines.id AND new_amount <> old_amount
  ), inserted AS (
    INSERT INTO formula_lines (shade_id, product_id, colorant_id, ml_per_litre)
    SELECT shade_id, product_id, colorant_id, new_amount FROM lines WHERE id IS NULL
  ), formulas AS (
    SELECT count(id) = 0 AS is_new, bool_or(new_amount IS DISTINCT FROM old_amount) AS is_different
    FROM lines GROUP BY shade_id, product_id
  )
  SELECT count(*) FILTER (WHERE is_new)::integer AS added,
    count(*) FILTER (WHERE is_different AND NOT is_new)::integer AS changed,
    count(*) FILTER (WHERE NOT is_different)::integer AS unchanged
  FROM formulas`;

/** Replaces each formula that the file names, and leaves the others. */
const FORMULA_STEP = {
  label: 'Formulas',
  checks: [...[SHADE, PRODUCT, COLORANT].map(createReferenceCheck), REPEATED_COLORANT_CHECK],
  sql: REPLACE_FORMULAS_SQL,
};

module.exports = { FORMULA_STEP };
