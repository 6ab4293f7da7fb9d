const { EventEmitter } = require('node:events');
const { setTimeout } = require('node:timers/promises');
const { Logger, run } = require('graphile-worker');
const { getErrorReason } = require('../utils/error-reason');

const RESTART_DELAY_MS = 1000;
// A shutdown while graphile-worker's LISTEN statement is still failing releases that connection
// twice, which ends the process.
const SHUTDOWN_DELAY_MS = 500;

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
    await (isStopping ? runner.stop() : runner.promise);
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
