const { EventEmitter, once } = require('node:events');
const { setTimeout } = require('node:timers/promises');
const { Logger, run } = require('graphile-worker');
const { getErrorReason } = require('../utils/error-reason');

const RESTART_DELAY_MS = 1000;
// A shutdown while graphile-worker's LISTEN statement is still failing releases that connection
// twice, which ends the process.
const SHUTDOWN_DELAY_MS = 500;
const RESULT_TIMEOUT_MS = 5000;

function createRunnerOptions({ pool, logger }) {
  return {
    pgPool: pool,
    noHandleSignals: true,
    // graphile-worker logs every completed job at the info level.
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') logger.error(message);
    }),
    // Without batching, a failure to record a job's result is an unhandled rejection that ends the
    // process. With it, only the runner shuts down.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/**
 * Resolves to true when the last job has ended and has had RESULT_TIMEOUT_MS to record its result.
 * After a failure to record one, graphile-worker miscounts the pending results and can wait for ever.
 */
async function waitForResultTimeout(events) {
  await once(events, 'pool:gracefulShutdown:complete');
  return setTimeout(RESULT_TIMEOUT_MS, true, { ref: false });
}

/**
 * Runs graphile-worker with `taskOptions` until `stop()`, which waits for the running jobs.
 * A runner stops when it cannot record a result, and never fetches a job if its first fetch failed,
 * so it is replaced after any database error.
 */
function startRunner({ pool, logger, ...taskOptions }) {
  let isStopping = false;
  let workerPool;

  async function runUntilShutdown() {
    const events = new EventEmitter();
    events.once('pool:create', (event) => {
      workerPool = event.workerPool;
    });
    events.once('worker:getJob:error', async ({ worker }) => {
      await setTimeout(SHUTDOWN_DELAY_MS);
      worker.workerPool.gracefulShutdown();
    });
    const runner = await run({ ...createRunnerOptions({ pool, logger }), ...taskOptions, events });
    if (isStopping) return runner.stop();
    const hasTimedOut = await Promise.race([runner.promise, waitForResultTimeout(events)]);
    if (hasTimedOut) await runner.stop();
  }

  async function runUntilStopped() {
    while (!isStopping) {
      try {
        if (workerPool) {
          // Release the jobs whose results the previous runner could not record.
          await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [[workerPool.id]]);
        }
        await runUntilShutdown();
      } catch (error) {
        logger.error(`The job worker could not start and will retry: ${getErrorReason(error)}`);
      }
      if (!isStopping) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilStopped();
  return {
    async stop() {
      isStopping = true;
      workerPool?.gracefulShutdown();
      await completion;
    },
  };
}

module.exports = { createRunnerOptions, startRunner };
