const { EventEmitter } = require('node:events');
const { setTimeout } = require('node:timers/promises');
const { Logger, run } = require('graphile-worker');
const { getErrorReason } = require('../utils/error-reason');

const RESTART_DELAY_MS = 1000;
// Without batching, a failure to record a job's result is an unhandled rejection that ends the
// process. With it, the runner shuts down.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Forwards problems only: graphile-worker logs every completed job at the info level. */
function createQueueLogger(logger) {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') logger.error(message);
  });
}

/**
 * Runs graphile-worker with `runnerOptions` until `stop()`, which waits for the running jobs.
 * A runner does not recover from every database error, so it is replaced after each.
 */
function startRunner({ pool, logger, ...runnerOptions }) {
  let isStopping = false;
  let workerPool;

  async function runUntilShutdown() {
    const events = new EventEmitter();
    events.once('pool:create', (event) => {
      workerPool = event.workerPool;
    });
    events.once('worker:getJob:error', () => workerPool.gracefulShutdown());
    const runner = await run({
      ...runnerOptions,
      events,
      pgPool: pool,
      logger: createQueueLogger(logger),
      noHandleSignals: true,
      preset: PRESET,
    });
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

module.exports = { createQueueLogger, startRunner };
