const { parseCronItems } = require('graphile-worker');
const { createPool } = require('../config/database');
const { startRunner } = require('./runner');
const { createTaskList } = require('./tasks');

// The long timeouts are for an announcement's fan-out: one statement that reads every phone.
const POOL_OPTIONS = { max: 8, statement_timeout: 60000, query_timeout: 61000 };
const CRON_ITEMS = parseCronItems([
  { task: 'unlock_abandoned_jobs', match: '* * * * *' },
  { task: 'prune_expired_rows', match: '0 * * * *' },
]);

/**
 * Runs the job queue on a pool of its own until `stop()`. `pushClients` maps "ios" and "android"
 * to a client, where configured.
 */
function startWorker({ config, logger, mailClient, pushClients }) {
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, ...POOL_OPTIONS });
  const context = { pool, config, mailClient, pushClients };
  const { send_announcement_batch, send_announcement_push, send_password_mail, ...otherTasks } =
    createTaskList(context);

  // Separate runners keep a large announcement or a slow mail server from delaying other jobs.
  const runners = [
    {
      taskList: { send_announcement_batch, send_announcement_push },
      concurrency: 2,
      parsedCronItems: [],
    },
    { taskList: { send_password_mail }, concurrency: 2, parsedCronItems: [] },
    { taskList: otherTasks, concurrency: 4, parsedCronItems: CRON_ITEMS },
  ].map((taskOptions) => startRunner({ pool, logger, ...taskOptions }));

  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await pool.end();
    },
  };
}

module.exports = { startWorker };
