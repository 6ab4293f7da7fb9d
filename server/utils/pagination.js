// Keyset pagination over (timestamp, id), newest first. A cursor is "<epoch microseconds>_<id>".
// PostgreSQL builds it, because a JavaScript Date would drop the microseconds.
const CURSOR_PATTERN = /^(\d{1,13})(\d{3})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];
const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

/** SQL fragments of a paged query. They use $1 to $3, so the query's own parameters start at $4. */
function buildPageSql(timestampColumn) {
  return {
    cursor: `(extract(epoch FROM ${timestampColumn}) * 1000000)::bigint || '_' || id AS cursor`,
    condition: `(${timestampColumn}, id) < ($1, $2)`,
    orderAndLimit: `ORDER BY ${timestampColumn} DESC, id DESC LIMIT $3`,
  };
}

function decodeCursor(cursor) {
  const [, milliseconds, microseconds, id] = CURSOR_PATTERN.exec(cursor);
  return [new Date(Number(milliseconds)).toISOString().replace('Z', `${microseconds}Z`), id];
}

/** Values of $1 to $3. The extra row shows whether a next page exists. */
function getPageValues({ cursor, limit = DEFAULT_PAGE_SIZE }) {
  return [...(cursor ? decodeCursor(cursor) : FIRST_PAGE_KEY), limit + 1];
}

function buildPage(rows, { limit = DEFAULT_PAGE_SIZE }) {
  return {
    items: rows.slice(0, limit).map(({ cursor, ...item }) => item),
    nextCursor: rows.length > limit ? rows[limit - 1].cursor : null,
  };
}

module.exports = { CURSOR_PATTERN, MAX_PAGE_SIZE, buildPageSql, getPageValues, buildPage };
