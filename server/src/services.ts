import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/schema';
import { createLedger } from './purchases/ledger';
import { createNotificationService } from './purchases/notifications';
import { createPurchaseService } from './purchases/service';
import { createStores } from './stores/stores';
import { createUsers } from './users';

export function createServices(config: Config, db: Database, logger: Logger) {
  const stores = createStores(config);
  const ledger = createLedger(db);
  const users = createUsers(db);
  return {
    stores,
    ledger,
    users,
    purchases: createPurchaseService({ ledger, users, stores, logger }),
    notifications: createNotificationService(ledger, stores),
    pingDatabase: () => db.selectFrom('users').select('id').limit(1).execute(),
  };
}
export type Services = ReturnType<typeof createServices>;
