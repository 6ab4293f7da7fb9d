// Every phone revalidates every deck. A stored ETag answers that without building the list again.
const { hashText } = require('../utils/tokens');

/** Returns the catalogue's `revision`, and the `etag` stored for `listKey` at it, or null. */
async function findCurrentEtag(pool, listKey) {
  const { rows } = await pool.query({
    name: 'find-current-etag',
    text: `SELECT catalogue.revision, etag
           FROM (SELECT count(*) AS revision FROM catalogue_changes) catalogue
           LEFT JOIN catalogue_etags stored ON list_key = $1 AND stored.revision = catalogue.revision`,
    values: [listKey],
  });
  return rows[0];
}

/**
 * Returns the ETag of `list`, and stores it if it differs from `current`. Read `current` before
 * `list`: a change between the two reads then leaves the ETag under a revision that has passed.
 */
async function refreshEtag(pool, listKey, { current, list }) {
  const etag = `W/"${hashText(JSON.stringify(list))}"`;
  // Unknown ids give an empty list, and must not fill the table.
  if (etag !== current.etag && list.length > 0) {
    await pool.query(
      `INSERT INTO catalogue_etags (list_key, revision, etag) VALUES ($1, $2, $3)
       ON CONFLICT (list_key) DO UPDATE SET revision = $2, etag = $3`,
      [listKey, current.revision, etag],
    );
  }
  return etag;
}

module.exports = { findCurrentEtag, refreshEtag };
