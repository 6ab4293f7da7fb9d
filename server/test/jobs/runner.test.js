const assert = require('node:assert/strict');
const { test } = require('node:test');
const { createPool } = require('../../config/database');
const { startRunner } = require('../../jobs/runner');
const { createBarrier } = require('../support/barrier');
const { startDatabaseProxy } = require('../support/database-proxy');
const { enqueueJob, setUpJobContext } = require('../support/job-context');
const { waitUntil } = require('../support/wait-until');

const CONCURRENCY = 4;
const context = setUpJobContext();

async function countJobs() {
  return (await context.pool.query('SELECT FROM graphile_worker.jobs')).rowCount;
}

/** Starts a runner in which every worker has a job that waits at its own barrier. */
async function startBusyRunner(t, otherTasks) {
  const proxy = await startDatabaseProxy(t, context.config.databaseUrl);
  const errorLines = [];
  const logger = { error: (line) => errorLines.push(line) };
  const pool = createPool({ databaseUrl: proxy.url, logger });
  const barriers = Array.from({ length: CONCURRENCY }, createBarrier);
  for (const index of barriers.keys()) await enqueueJob(context.pool, 'wait_at_barrier', { index });

  const taskList = { wait_at_barrier: ({ index }) => barriers[index].wait(), ...otherTasks };
  const runner = startRunner({
    pool,
    logger,
    taskList,
    concurrency: CONCURRENCY,
    parsedCronItems: [],
  });
  t.after(() => runner.stop().then(() => pool.end()));
  await Promise.all(barriers.map((barrier) => barrier.reached));
  return { proxy, barriers, errorLines };
}

test('jobs still run after one result was lost and later ones were recorded', async (t) => {
  const runNextTask = t.mock.fn();
  const { proxy, barriers, errorLines } = await startBusyRunner(t, { next_task: runNextTask });
  const [firstBarrier, ...laterBarriers] = barriers;
  proxy.beginOutage();
  firstBarrier.release();
  await waitUntil(() => errorLines.some((line) => line.startsWith('Failed to complete jobs')));
  proxy.endOutage();
  for (const barrier of laterBarriers) {
    const jobCount = await countJobs();
    barrier.release();
    await waitUntil(async () => (await countJobs()) < jobCount);
  }

  await enqueueJob(context.pool, 'next_task', {});

  assert.equal(await waitUntil(() => runNextTask.mock.callCount()), 1);
});
