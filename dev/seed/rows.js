const { createHash } = require('node:crypto');

/** Derives a UUID from `keys`, so links and a phone's cache stay valid in a reseeded database. */
function createId(...keys) {
  const digest = createHash('sha256').update(keys.join('/')).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Inserts `rows` in one statement. Each row has the same keys, which are column names. */
async function insertRows(client, table, rows) {
  const tableName = client.escapeIdentifier(table);
  const columns = Object.keys(rows[0]).map(client.escapeIdentifier).join(', ');
  await client.query(
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}

module.exports = { createId, insertRows };
