import * as z from 'zod/mini';
import { identitySchema, proofSchema } from '../../../../contract/api';
import type { RandomUuid } from '../../random/types';

const receiptSchema = z.object({
  purchaseId: z.string(),
  transactionId: z.string(),
  proof: proofSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

const accountSchema = z.object({
  identity: identitySchema,
  isRegistered: z.boolean(),
  /** What the backend has accepted, kept in case it loses them. */
  receipts: z.array(receiptSchema),
  /** When a purchase was sent for a parent's approval. */
  approvalAskedAt: z.nullable(z.number()),
  /** After Delete My Data, earlier purchases stay off the backend until a restore or a purchase. */
  isForgotten: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountFormat = { key: 'billing.account', version: 1, schema: accountSchema };

export interface AccountRecord {
  read(): { status: 'present'; value: Account } | { status: 'absent' | 'unreadable' };
  write(account: Account): void;
}

/** The device's anonymous account. An unreadable one is replaced: the store has the purchases. */
export function createAccountKeeper(record: AccountRecord, randomUuid: RandomUuid) {
  const newIdentity = () => ({
    identity: { appUserId: randomUuid(), secret: randomUuid() },
    isRegistered: false,
  });

  function startAfresh(isForgotten: boolean): Account {
    const account = { ...newIdentity(), receipts: [], approvalAskedAt: null, isForgotten };
    record.write(account);
    return account;
  }

  function get(): Account {
    const stored = record.read();
    return stored.status === 'present' ? stored.value : startAfresh(false);
  }

  const update = (change: Partial<Account>) => record.write({ ...get(), ...change });

  return {
    get,
    update,
    replaceIdentity: () => update(newIdentity()),
    forget: () => void startAfresh(true),
  };
}
export type AccountKeeper = ReturnType<typeof createAccountKeeper>;
