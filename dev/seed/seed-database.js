const { runTransaction } = require('../../server/config/database');
const { DEALER_ACCOUNT, insertAccounts } = require('./accounts/accounts');
const { insertHistory } = require('./accounts/history');
const { insertSavedFormulas, insertSavedSchemes } = require('./accounts/saved-items');
const { createCatalogue } = require('./catalogue');
const { insertRows } = require('./rows');

const UNREAD_ANNOUNCEMENT_COUNT = 2;

async function updateCompanySettings(client) {
  await client.query(
    `UPDATE company_settings
     SET support_email = 'trade@tintwell.example', support_phone = '+91 20 5550 0100',
       points_earn_rate = 0.01`,
  );
}

async function markOlderAnnouncementsRead(client) {
  await client.query(
    `INSERT INTO announcement_reads (account_id, announcement_id, read_at)
     SELECT $1, id, published_at + interval '3 hours' FROM announcements
     WHERE published_at <= now()
     ORDER BY published_at DESC OFFSET $2`,
    [DEALER_ACCOUNT.id, UNREAD_ANNOUNCEMENT_COUNT],
  );
}

/** Fills an empty, migrated database with sample data, dated relative to the database's clock. */
function seedDatabase(pool) {
  return runTransaction(pool, async (client) => {
    const [{ now }] = (await client.query('SELECT now()')).rows;
    const catalogue = createCatalogue(now);
    await updateCompanySettings(client);
    for (const [table, rows] of Object.entries(catalogue)) {
      await insertRows(client, table, rows);
    }
    await insertAccounts(client);
    await insertHistory(client, catalogue, now);
    await insertSavedFormulas(client, catalogue, now);
    await insertSavedSchemes(client, now);
    await markOlderAnnouncementsRead(client);
  });
}

/** Returns true if no table that the operator fills has a row. Every other row references these. */
async function isDatabaseEmpty(pool) {
  const { rows } = await pool.query(
    `SELECT NOT EXISTS (
       SELECT FROM users UNION ALL SELECT FROM accounts UNION ALL SELECT FROM fan_decks
       UNION ALL SELECT FROM colorants UNION ALL SELECT FROM products
       UNION ALL SELECT FROM gifts UNION ALL SELECT FROM announcements
     ) AS "isEmpty"`,
  );
  return rows[0].isEmpty;
}

module.exports = { isDatabaseEmpty, seedDatabase };
