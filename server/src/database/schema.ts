import type { Kysely } from 'kysely';
import type { StoreId } from '../../../contract/stores';

/** Times are milliseconds since 1970. */
export interface Tables {
  users: { id: string; secret_hash: string; created_at: number };
  purchases: {
    id: string;
    store: StoreId;
    /** `Terms` as JSON: derived from the snapshots at every write, so that a read is one query. */
    terms: string;
    checked_at: number;
  };
  /** Apart from `purchases`, so that reads do not page through store tokens. */
  locators: { purchase_id: string; locator: string };
  snapshots: { purchase_id: string; part: string; observed_at: number; body: string };
  ownerships: { user_id: string; purchase_id: string };
  notifications: { id: string; type: string; received_at: number };
  jobs: { id: string; task: string; due_at: number; attempts: number };
}

export type Database = Kysely<Tables>;
