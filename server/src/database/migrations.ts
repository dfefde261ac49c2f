import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Database } from './schema';

export type Engine = 'sqlite' | 'postgres';

/** Each step can be repeated, because SQLite migrations run outside a transaction. */
async function createTables(db: Kysely<unknown>, engine: Engine) {
  const table = (name: string) =>
    db.schema
      .createTable(name)
      .ifNotExists()
      // Rows then lie in their key's own tree, which saves SQLite a second search.
      .$call((builder) => (engine === 'sqlite' ? builder.modifyEnd(sql`without rowid`) : builder));
  const index = (name: string, column: string) =>
    db.schema.createIndex(`${name}_by_${column}`).ifNotExists().on(name).column(column).execute();
  const purchasePart = (name: string) =>
    table(name).addColumn('purchase_id', 'text', (column) =>
      column.notNull().references('purchases.id').onDelete('cascade'),
    );

  await table('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('secret_hash', 'text', (column) => column.notNull())
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute();

  await table('purchases')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('terms', 'text', (column) => column.notNull())
    .addColumn('checked_at', 'bigint', (column) => column.notNull())
    .execute();

  await purchasePart('locators')
    .addColumn('locator', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('locators_key', ['purchase_id'])
    .execute();

  await purchasePart('snapshots')
    .addColumn('part', 'text', (column) => column.notNull())
    .addColumn('observed_at', 'bigint', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('snapshots_key', ['purchase_id', 'part'])
    .execute();

  await purchasePart('ownerships')
    .addColumn('user_id', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addPrimaryKeyConstraint('ownerships_key', ['user_id', 'purchase_id'])
    .execute();
  await index('ownerships', 'purchase_id');

  await table('notifications')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('type', 'text', (column) => column.notNull())
    .addColumn('received_at', 'bigint', (column) => column.notNull())
    .execute();
  await index('notifications', 'received_at');

  await table('jobs')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('task', 'text', (column) => column.notNull())
    .addColumn('due_at', 'bigint', (column) => column.notNull())
    .addColumn('attempts', 'integer', (column) => column.notNull())
    .execute();
  await index('jobs', 'due_at');
}

/** Safe to run from several processes at once: on PostgreSQL the migrator holds a lock. */
export async function migrate(db: Database, engine: Engine): Promise<void> {
  const migrations: Record<string, Migration> = {
    '001_tables': { up: (target: Kysely<unknown>) => createTables(target, engine) },
  };
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('A migration failed.');
}
