import type { Database } from '../database/schema';
import { purchaseIdOf, type Locator } from '../purchases/model';
import { HOUR_MS, MINUTE_MS } from '../time';

export type Task =
  | { name: 'followUp'; locator: Locator }
  | { name: 'pollVoidedPurchases' }
  | { name: 'pruneNotifications' };

export interface Job {
  id: string;
  task: Task;
  attempts: number;
}

/** Does nothing if the same task is already waiting. */
export async function enqueue(db: Database, task: Task): Promise<void> {
  const id = 'locator' in task ? `${task.name}:${purchaseIdOf(task.locator)}` : task.name;
  await db
    .insertInto('jobs')
    .values({ id, task: JSON.stringify(task), due_at: Date.now(), attempts: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Takes a due job by booking its retry, so a failure or a crash needs no further write. Of two
 * processes that race for it, one finds that the due time has moved.
 */
export async function claimJob(db: Database): Promise<Job | undefined> {
  const now = Date.now();
  const due = await db
    .selectFrom('jobs')
    .selectAll()
    .where('due_at', '<=', now)
    .orderBy('due_at')
    .limit(1)
    .executeTakeFirst();
  if (!due) return undefined;

  const attempts = due.attempts + 1;
  const claimed = await db
    .updateTable('jobs')
    .set({ attempts, due_at: now + Math.min(MINUTE_MS * 2 ** due.attempts, HOUR_MS) })
    .where('id', '=', due.id)
    .where('due_at', '=', due.due_at)
    .returning('id')
    .executeTakeFirst();
  return claimed && { id: due.id, task: JSON.parse(due.task) as Task, attempts };
}

export async function removeJob(db: Database, id: string): Promise<void> {
  await db.deleteFrom('jobs').where('id', '=', id).execute();
}

export async function repeatJob(db: Database, id: string, dueAt: number): Promise<void> {
  await db.updateTable('jobs').set({ due_at: dueAt, attempts: 0 }).where('id', '=', id).execute();
}
