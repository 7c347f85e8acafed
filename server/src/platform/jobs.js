import { EventEmitter, once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { MINUTE } from '@sidelight/rules';
import { connect, forPg } from './database.js';

const CONCURRENT_JOBS = 24;
const RESTART_MS = 2000;
const LOOK_AGAIN_MS = [5, 25, 125];

// Features enqueue with the SQL function enqueue_job, inside their transaction.
const asTenantTask = (task, asTenant) => async (payload, helpers) => {
  const { job } = helpers;
  try {
    await task(asTenant(payload.tenantId), payload, job);
  } catch (error) {
    if (error.code === 'tenant_suspended') {
      // Waiting out a suspension costs the job none of its attempts.
      await helpers.addJob(job.task_identifier, payload, {
        runAt: new Date(Date.now() + MINUTE),
        queueName: await helpers.getQueueName(),
        jobKey: job.key ?? undefined,
        maxAttempts: job.max_attempts,
      });
    } else if (error.code !== 'unauthorized') {
      throw error;
    }
  }
};

const startRunner = async ({ settings, asTenant, log }, tasks) => {
  const events = new EventEmitter();
  const created = once(events, 'pool:create');
  const runner = await run({
    connectionString: forPg(settings.databaseUrl),
    maxPoolSize: 4,
    concurrency: CONCURRENT_JOBS,
    pollInterval: 1000,
    noHandleSignals: true,
    parsedCronItems: [],
    events,
    preset: {
      worker: {
        // One query fetches for all workers, where each would otherwise poll.
        localQueue: { size: 1 },
        // Only in batches is a job's outcome stored again after an outage.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        log.warn(message);
      }
    }),
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        asTenantTask(task, asTenant),
      ]),
    ),
  });

  const [{ workerPool }] = await created;

  // A lane is freed a moment after its job ends, and nothing announces that.
  events.on('job:complete', () =>
    LOOK_AGAIN_MS.forEach(ms =>
      setTimeout(() => workerPool.nudge(1), ms).unref(),
    ),
  );

  // A connection in the pool's name tells other processes that its jobs are
  // still being worked on. Listening keeps it open, and reopens it.
  const presence = connect(settings.databaseUrl, {
    connection: { application_name: workerPool.id },
  });
  const stopped = runner.promise.finally(() => presence.end());
  await presence.listen(workerPool.id, () => {}).catch(() => runner.stop());
  // Stopping fails only if the runner is stopping already.
  return { stopped, stop: () => runner.stop().catch(() => {}) };
};

/** Works on jobs until `stop()`. A runner gives up in a long outage; then a new one starts. */
export const startJobs = (context, tasks) => {
  const ending = new AbortController();
  const { signal } = ending;

  const runOnce = async () => {
    const { stopped, stop } = await startRunner(context, tasks);
    signal.onabort = stop;
    await Promise.all([stopped, signal.aborted && stop()]);
  };

  const running = (async () => {
    while (!signal.aborted) {
      await runOnce().catch(err => context.log.error({ err }, 'jobs stopped'));
      await wait(RESTART_MS, null, { signal }).catch(() => {});
    }
  })();

  return {
    stop() {
      ending.abort();
      return running;
    },
  };
};
