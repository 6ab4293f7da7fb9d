const { createConflictCheck, createNewRowCheck } = require('./checks');
const { buildStoredRowJoin } = require('./entities');

function buildUpsertSql({ entity, values, defaults }) {
  const { table, keyColumns, insertedKey, parent } = entity;
  const columns = Object.keys(values);
  const fileValues = Object.entries(values).map(
    ([column, source]) => `(array_remove(array_agg(${source}), NULL))[1] AS ${column}`,
  );
  const storedValues = columns.map((column) => `${table}.${column}`);
  const updatedValues = columns.map((column) => `coalesce(source.${column}, ${table}.${column})`);
  const insertedValues = columns.map(
    (column) => `coalesce(source.${column}, ${defaults[column] ?? 'NULL'})`,
  );
  return `
    WITH source AS (
      SELECT stored.id AS stored_id, ${keyColumns}, ${fileValues}
      FROM staged_rows LEFT ${buildStoredRowJoin(entity, 'stored')}
      GROUP BY stored.id, ${keyColumns}
    ), updated AS (
      UPDATE ${table} SET (${columns}) = ROW(${updatedValues})
      FROM source
      WHERE ${table}.id = stored_id AND ROW(${storedValues}) IS DISTINCT FROM ROW(${updatedValues})
      RETURNING 1
    ), inserted AS (
      INSERT INTO ${table} (${Object.keys(insertedKey)}, ${columns})
      SELECT ${Object.values(insertedKey)}, ${insertedValues}
      FROM source ${parent ? buildStoredRowJoin(parent, 'parent') : ''}
      WHERE stored_id IS NULL
      RETURNING 1
    )
    SELECT added, changed, total - added - changed AS unchanged
    FROM (SELECT count(*)::integer AS added FROM inserted) inserted_count,
      (SELECT count(*)::integer AS changed FROM updated) updated_count,
      (SELECT count(*)::integer AS total FROM source) source_count`;
}

/**
 * Creates a step that adds and updates the rows of one table.
 * - values: maps table columns to file columns. An empty cell keeps the stored value.
 * - defaults: a new row's values for empty cells. A new row needs every other value.
 */
function createUpsertStep({ label, entity, values, defaults = {}, checks = [] }) {
  const requiredColumns = Object.keys(values).filter((column) => !(column in defaults));
  return {
    label,
    checks: [
      ...checks,
      ...Object.values(values).map((source) => createConflictCheck(entity, source)),
      ...requiredColumns.map((column) => createNewRowCheck(entity, values[column])),
    ],
    sql: buildUpsertSql({ entity, values, defaults }),
  };
}

module.exports = { createUpsertStep };
