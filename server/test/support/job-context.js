const { beforeEach } = require('node:test');
const { runOnce } = require('graphile-worker');
const { createRunnerOptions } = require('../../jobs/runner');
const { createTaskList } = require('../../jobs/tasks');
const { setUpTestContext } = require('./context');
const { SILENT_LOGGER } = require('./database');

/** A test context in which each test starts with no job, signed-in phone or recorded failure. */
function setUpJobContext() {
  const context = setUpTestContext();
  beforeEach(() =>
    context.pool.query(`
      SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
      DELETE FROM sessions;
      DELETE FROM delivery_failures`),
  );
  return context;
}

/** Runs the real tasks with `clients` until no job is due. */
function runDueJobs({ pool, config }, clients) {
  return runOnce({
    ...createRunnerOptions({ pool, logger: SILENT_LOGGER }),
    taskList: createTaskList({ pool, config, ...clients }),
  });
}

/** Runs the due jobs against a gateway that answers `getResult(push)`. Returns the attempts. */
async function sendDuePushes(context, getResult = () => ({ outcome: 'sent' })) {
  const pushes = [];
  const createClient = (platform) => ({
    async sendPush(push) {
      pushes.push({ platform, ...push });
      return getResult(push);
    },
  });
  await runDueJobs(context, {
    pushClients: { ios: createClient('ios'), android: createClient('android') },
  });
  return pushes;
}

function enqueueJob(pool, taskName, payload = {}) {
  return pool.query('SELECT graphile_worker.add_job($1, $2)', [taskName, payload]);
}

/** `delaySeconds` is the time from a job's creation to its run. */
async function listJobs(pool) {
  const { rows } = await pool.query(
    `SELECT run_at AS "runAt", extract(epoch FROM run_at - created_at)::float AS "delaySeconds",
       last_error AS "lastError"
     FROM graphile_worker.jobs ORDER BY id`,
  );
  return rows;
}

/** Makes every waiting job due now, and optionally sets its count of past attempts. */
function makeJobsDue(pool, { attemptCount } = {}) {
  return pool.query(
    `SELECT graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now(), attempts => $1
     )`,
    [attemptCount],
  );
}

async function listFailedNotifications(pool) {
  const { rows } = await pool.query(
    `SELECT customer_code AS "customerCode", channel, subject, reason, attempt_count AS "attemptCount"
     FROM failed_notifications`,
  );
  return rows;
}

module.exports = {
  setUpJobContext,
  runDueJobs,
  sendDuePushes,
  enqueueJob,
  listJobs,
  makeJobsDue,
  listFailedNotifications,
};
