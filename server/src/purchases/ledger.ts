import { sql } from 'kysely';
import type { StoreId } from '../../../contract/stores';
import type { Database } from '../database/schema';
import { enqueue } from '../jobs/queue';
import { deriveAppleTerms, type AppleSnapshot } from '../stores/apple/terms';
import { deriveGoogleTerms, type GoogleSnapshot } from '../stores/google/terms';
import {
  purchaseIdOf,
  type Locator,
  type Observation,
  type PurchaseName,
  type Snapshot,
  type Terms,
} from './model';

export interface Notification {
  id: string;
  type: string;
}

interface Source {
  /** The user who presented the purchase. */
  ownerId?: string;
  /** When the store was asked, if this is its reply. */
  checkedAt?: number;
}

const NO_TERMS = JSON.stringify({ grants: [], isSandbox: false } satisfies Terms);

/** Creates the row if need be and holds its lock, so that writers of one purchase take turns. */
async function lockPurchase(trx: Database, id: string, store: StoreId) {
  const row = await trx
    .insertInto('purchases')
    .values({ id, store, terms: NO_TERMS, checked_at: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ store }))
    .returning(['terms', 'checked_at'])
    .executeTakeFirstOrThrow();
  return { terms: JSON.parse(row.terms) as Terms, checkedAt: row.checked_at };
}

/** Keeps the later snapshot of a part, or on a tie the greater, so that order never matters. */
async function keepLatest(trx: Database, id: string, { part, observedAt, body }: Snapshot) {
  const row = { observed_at: observedAt, body: JSON.stringify(body) };
  const kept = await trx
    .insertInto('snapshots')
    .values({ purchase_id: id, part, ...row })
    .onConflict((conflict) =>
      conflict
        .columns(['purchase_id', 'part'])
        .doUpdateSet(row)
        .where(
          sql<boolean>`(excluded.observed_at, excluded.body) >= (snapshots.observed_at, snapshots.body)`,
        ),
    )
    .returning('part')
    .executeTakeFirst();
  return kept !== undefined;
}

async function deriveTerms(trx: Database, id: string, store: StoreId): Promise<Terms> {
  const rows = await trx
    .selectFrom('snapshots')
    .select('body')
    .where('purchase_id', '=', id)
    .execute();
  const bodies = rows.map(({ body }): unknown => JSON.parse(body));
  return store === 'apple'
    ? deriveAppleTerms(bodies as AppleSnapshot[])
    : deriveGoogleTerms(bodies as GoogleSnapshot[]);
}

/** Resolves to whether the snapshots are the latest word on the purchase. */
async function amend(trx: Database, name: PurchaseName, snapshots: Snapshot[], checkedAt = 0) {
  const id = purchaseIdOf(name);
  const before = await lockPurchase(trx, id, name.store);
  let isLatest = true;
  for (const snapshot of snapshots) isLatest = (await keepLatest(trx, id, snapshot)) && isLatest;
  const terms = JSON.stringify(await deriveTerms(trx, id, name.store));
  await trx
    .updateTable('purchases')
    .set({ terms, checked_at: Math.max(checkedAt, before.checkedAt) })
    .where('id', '=', id)
    .execute();
  return isLatest;
}

/** Gives a user the purchase and all that have replaced it. Nobody else loses it. */
async function share(trx: Database, userId: string, purchaseId: string, store: StoreId) {
  const seen = new Set<string>();
  for (let id: string | undefined = purchaseId; id && !seen.has(id);) {
    seen.add(id);
    const { terms } = await lockPurchase(trx, id, store);
    await trx
      .insertInto('ownerships')
      .columns(['user_id', 'purchase_id'])
      .expression(
        trx
          .selectFrom('users')
          .select(['id', sql.val(id).as('purchase_id')])
          .where('id', '=', userId),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    id = terms.replacedBy;
  }
}

async function findOwners(db: Database, purchaseId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('ownerships')
    .select('user_id')
    .where('purchase_id', '=', purchaseId)
    .execute();
  return rows.map((row) => row.user_id);
}

async function record(trx: Database, observation: Observation, { ownerId, checkedAt }: Source) {
  const { locator, snapshots, replaces, buyerId } = observation;
  const purchaseId = purchaseIdOf(locator);
  const owners = new Set([ownerId, buyerId]);

  // Old before new, which is the order of every other writer's locks.
  if (replaces) {
    const body: GoogleSnapshot = { kind: 'replaced', by: purchaseId };
    await amend(trx, replaces, [{ part: 'replaced', observedAt: 0, body }]);
    for (const owner of await findOwners(trx, purchaseIdOf(replaces))) owners.add(owner);
  }
  const isLatest = await amend(trx, locator, snapshots, checkedAt);
  await trx
    .insertInto('locators')
    .values({ purchase_id: purchaseId, locator: JSON.stringify(locator) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  for (const owner of owners) if (owner) await share(trx, owner, purchaseId, locator.store);
  if (observation.needsFollowUp) await enqueue(trx, { name: 'followUp', locator });
  return isLatest;
}

/** Every write of purchase data. Each method is one transaction. */
export function createLedger(db: Database) {
  return {
    /** Resolves to whether the observation is the latest word on its purchase. */
    record: (observation: Observation, source: Source) =>
      db.transaction().execute((trx) => record(trx, observation, source)),

    /** For news that names a purchase without saying how to look it up. */
    amend: (name: PurchaseName, snapshot: Snapshot) =>
      db.transaction().execute((trx) => amend(trx, name, [snapshot])),

    /** Resolves to false for a repeat, which changes nothing. */
    recordNotification: (
      { id, type }: Notification,
      observation?: Observation,
      checkedAt?: number,
    ) =>
      db.transaction().execute(async (trx) => {
        const added = await trx
          .insertInto('notifications')
          .values({ id, type, received_at: Date.now() })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (added && observation) await record(trx, observation, { checkedAt });
        return added !== undefined;
      }),

    async hasNotification(id: string) {
      const query = db.selectFrom('notifications').select('id').where('id', '=', id);
      return (await query.executeTakeFirst()) !== undefined;
    },

    async forgetNotificationsBefore(time: number) {
      await db.deleteFrom('notifications').where('received_at', '<', time).execute();
    },

    async findLocator(purchaseId: string) {
      const row = await db
        .selectFrom('locators')
        .select('locator')
        .where('purchase_id', '=', purchaseId)
        .executeTakeFirst();
      return row && (JSON.parse(row.locator) as Locator);
    },
  };
}
export type Ledger = ReturnType<typeof createLedger>;
