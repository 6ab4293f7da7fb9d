const { Client } = require('pg');
const { waitUntil } = require('./wait-until');

/** Calls `runTask(index)` `count` times at once, and returns the results. */
function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Returns a connection of its own in an open transaction, which ends with the test `t`. */
async function beginOperatorTransaction(t, context) {
  const connection = new Client(context.config.databaseUrl);
  await connection.connect();
  t.after(() => connection.end());
  await connection.query('BEGIN');
  return connection;
}

/** Waits until `statementCount` statements are waiting for a lock. */
function waitUntilBlocked(pool, statementCount) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= statementCount;
  });
}

/** Commits `transaction` once `pendingResult` waits for one of its locks, and returns that result. */
async function commitWhenBlocked(pool, transaction, pendingResult) {
  const committed = waitUntilBlocked(pool, 1).then(() => transaction.query('COMMIT'));
  const [result] = await Promise.all([pendingResult, committed]);
  return result;
}

module.exports = { runConcurrently, beginOperatorTransaction, waitUntilBlocked, commitWhenBlocked };
