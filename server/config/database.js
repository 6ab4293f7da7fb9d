const { Pool } = require('pg');

// The lock timeout is the shortest, so requests that wait on an operator's open transaction
// release their connections before unrelated requests time out waiting for the pool.
const POOL_OPTIONS = {
  max: 20,
  lock_timeout: 1500,
  connectionTimeoutMillis: 4000,
  statement_timeout: 8000,
  query_timeout: 9000,
  idle_in_transaction_session_timeout: 15000,
  keepAlive: true,
};

const UNAVAILABLE_ERROR_CODES = new Set([
  '25P03', // idle_in_transaction_session_timeout
  '40P01', // deadlock_detected
  '53300', // too_many_connections
  '55P03', // lock_not_available
  '57014', // query_canceled
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
]);

// pg gives its connection and timeout errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* is not queryable)/;

function createPool({ databaseUrl, logger, ...overrides }) {
  const pool = new Pool({ connectionString: databaseUrl, ...POOL_OPTIONS, ...overrides });
  // An "error" event without a listener ends the process. The pool listens only to idle clients
  // and re-emits their errors, which the client's own listener has already logged.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.error(`PostgreSQL connection lost: ${error.message}`));
  });
  pool.on('error', () => {});
  return pool;
}

async function runTransaction(pool, runStatements) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Passing an error to release() destroys the connection, which also ends its transaction.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
}

function isDatabaseUnavailableError(error) {
  const isSocketError = (error.errors?.[0] ?? error).syscall !== undefined;
  return (
    isSocketError ||
    UNAVAILABLE_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

module.exports = { createPool, runTransaction, isDatabaseUnavailableError };
