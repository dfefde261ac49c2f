import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Database } from '../database/schema';
import { isApiError } from '../errors';
import type { Services } from '../services';
import { DAY_MS } from '../time';
import { claimJob, enqueue, removeJob, repeatJob, type Job } from './queue';

const IDLE_MS = 500;
/** About four days of retries. Play refunds a purchase left unacknowledged for three. */
const MAX_ATTEMPTS = 100;
/** Longer than either store goes on repeating a notification. */
const NOTIFICATION_MEMORY_MS = 30 * DAY_MS;

/** Runs the stored jobs. Resolves to a function that stops after the job in hand. */
export async function startWorker(db: Database, services: Services, logger: Logger) {
  const { purchases, notifications, ledger, stores } = services;
  let isRunning = true;

  async function run({ id, task, attempts }: Job) {
    if (task.name === 'followUp') {
      await purchases.followUp(task.locator).catch((error: unknown) => {
        if (attempts < MAX_ATTEMPTS && !isApiError(error, 'invalid_proof')) throw error;
        logger.error({ job: id, err: error }, 'job abandoned');
      });
      return removeJob(db, id);
    }
    if (task.name === 'pruneNotifications') {
      await ledger.forgetNotificationsBefore(Date.now() - NOTIFICATION_MEMORY_MS);
    } else if (stores.on.includes('google')) {
      await notifications.pollVoidedPurchases();
    }
    return repeatJob(db, id, Date.now() + DAY_MS);
  }

  async function work() {
    while (isRunning) {
      let job: Job | undefined;
      try {
        job = await claimJob(db);
        if (job) await run(job);
      } catch (error) {
        logger.warn({ job: job?.id, attempts: job?.attempts, err: error }, 'job will be retried');
      }
      await sleep(job ? 0 : IDLE_MS);
    }
  }

  await enqueue(db, { name: 'pruneNotifications' });
  await enqueue(db, { name: 'pollVoidedPurchases' });
  const working = work();
  return () => {
    isRunning = false;
    return working;
  };
}
