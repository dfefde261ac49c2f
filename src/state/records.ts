import { atom } from 'jotai';
import * as z from 'zod/mini';
import { draftSchema } from '../domain/draft';
import { entitlementSchema, noEntitlement } from '../domain/entitlement';
import { handoverFrom, type Handover } from '../domain/handover';
import { historyEntrySchema } from '../domain/history';
import { itemIdSchema, pickedItemsSchema } from '../domain/schemas';
import { sessionSchema } from '../domain/session';
import { defaultSettings, settingsSchema } from '../domain/settings';
import { defineRecord, valueOr } from '../platform/storage';
import { live, store } from './store';

/** The app's stored state. A format that changes takes a new version and a tested migration. */
export const records = {
  settings: live(defineRecord({ key: 'settings', version: 1, schema: settingsSchema })),
  entitlement: live(defineRecord({ key: 'entitlement', version: 1, schema: entitlementSchema })),
  draft: live(defineRecord({ key: 'draft', version: 1, schema: draftSchema })),
  session: live(defineRecord({ key: 'session', version: 1, schema: sessionSchema })),
  /** Apart from the session, so that damage to one does not open the other. */
  lock: live(defineRecord({ key: 'lock', version: 1, schema: z.boolean() })),
  /** Present from a hand-over until the owner authenticates. */
  ownerCheck: live(defineRecord({ key: 'ownerCheck', version: 1, schema: z.literal(true) })),
  /** Shared-in items that wait for Plus or for the owner check. */
  waitingShare: live(defineRecord({ key: 'waitingShare', version: 1, schema: pickedItemsSchema })),
};

/** Apart from the session, so that a swipe writes a few bytes however many items there are. */
export const positionRecord = defineRecord({ key: 'position', version: 1, schema: itemIdSchema });

/** One record for each entry, so that a damaged one never costs the others. */
export const HISTORY_PREFIX = 'history/';
export const historyRecord = (id: string) =>
  defineRecord({ key: HISTORY_PREFIX + id, version: 1, schema: historyEntrySchema });

export const settingsAtom = atom((get) => valueOr(get(records.settings.atom), defaultSettings));
export const entitlementAtom = atom((get) => valueOr(get(records.entitlement.atom), noEntitlement));
export const draftAtom = atom((get) => valueOr(get(records.draft.atom), null));
export const handoverAtom = atom((get) =>
  handoverFrom(get(records.session.atom), get(records.lock.atom)),
);
export const isHandedOverAtom = atom((get) => get(handoverAtom) !== null);

/** Commands decide on what is stored now, not on what this tab last heard. */
export function currentHandover(): Handover | null {
  records.lock.refresh();
  records.session.refresh();
  return store.get(handoverAtom);
}
