async function pruneExpiredRows({ pool }) {
  await pool.query('DELETE FROM sessions WHERE expires_at <= now()');
  await pool.query('DELETE FROM password_reset_tokens WHERE expires_at <= now()');
  await pool.query("DELETE FROM delivery_failures WHERE failed_at < now() - interval '30 days'");
}

/**
 * graphile-worker leaves the jobs of a killed process locked for 4 hours. Every task here times
 * out well within 5 minutes, so an older lock belongs to a worker that no longer runs.
 */
async function unlockAbandonedJobs({ pool }) {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT DISTINCT locked_by FROM graphile_worker.jobs
       WHERE locked_at < now() - interval '5 minutes'
     ))`,
  );
}

module.exports = { pruneExpiredRows, unlockAbandonedJobs };
