import * as z from 'zod/mini';
import type { Draft } from './draft';
import type { ItemId, PickedItem } from './item';
import { moveTo, without } from './order';
import { admit, hasFeature, idsOf, newPicks, roomLeft, tiers } from './plans';
import { itemIdSchema, itemIdsSchema, modeSchema, type Mode } from './schemas';

export const sessionSchema = z
  .object({
    id: z.string(),
    itemIds: itemIdsSchema.check(z.minLength(1)),
    mode: modeSchema,
    /** In the "all" mode, the number of items. */
    revealedCount: z.int().check(z.nonnegative()),
    heldId: z.nullable(itemIdSchema),
    isChildMode: z.boolean(),
    /** Frozen at hand-over: a plan that ends mid-session neither unlocks nor cuts it. */
    tier: z.enum(tiers),
    sourceEntryId: z.nullable(z.string()),
    startedAt: z.iso.datetime(),
  })
  .check(z.refine(({ revealedCount, itemIds }) => revealedCount <= itemIds.length));
export type Session = z.infer<typeof sessionSchema>;

export function startSession(
  draft: Draft,
  { id, now, isLocked }: { id: string; now: number; isLocked: boolean },
): Session {
  const { itemIds, tier, mode, sourceEntryId } = draft;
  return {
    id,
    itemIds,
    mode,
    revealedCount: mode === 'all' ? itemIds.length : 1,
    heldId: null,
    isChildMode: isLocked && draft.wantsChildMode && hasFeature(tier, 'childMode'),
    tier,
    sourceEntryId,
    startedAt: new Date(now).toISOString(),
  };
}

export function revealedIds(session: Session): ItemId[] {
  return session.itemIds.slice(0, session.revealedCount);
}

/** The index that the next reveal would show, or -1. */
export function nextHiddenIndex(session: Session, missingIds: ReadonlySet<ItemId>): number {
  if (session.heldId !== null) return -1;
  return session.itemIds.findIndex(
    (id, index) => index >= session.revealedCount && !missingIds.has(id),
  );
}

export function reveal(session: Session, missingIds: ReadonlySet<ItemId>): Session {
  const index = nextHiddenIndex(session, missingIds);
  return index === -1 ? session : { ...session, revealedCount: index + 1 };
}

/** Moves stay among the revealed items, so none can pull a hidden one forward. */
export function move(session: Session, id: ItemId, toIndex: number): Session {
  const hidden = session.itemIds.slice(session.revealedCount);
  return { ...session, itemIds: [...moveTo(revealedIds(session), id, toIndex), ...hidden] };
}

export function remove(session: Session, id: ItemId): Session {
  if (!revealedIds(session).includes(id)) return session;
  return {
    ...session,
    itemIds: without(session.itemIds, id),
    revealedCount: session.revealedCount - 1,
    heldId: session.heldId === id ? null : session.heldId,
  };
}

export function add(session: Session, picks: readonly PickedItem[]): Session {
  const room = roomLeft(session.tier, session.itemIds.length);
  const { kept } = admit(newPicks(picks, session.itemIds), session.tier, room);
  const itemIds = [...session.itemIds, ...idsOf(kept)];
  const revealedCount = session.mode === 'all' ? itemIds.length : session.revealedCount;
  return { ...session, itemIds, revealedCount };
}

/** One at a time hides whatever follows the item on screen. */
export function switchMode(session: Session, mode: Mode, currentId: ItemId | null): Session {
  const upToCurrent = revealedIds(session).findIndex((id) => id === currentId) + 1;
  const revealedCount = mode === 'all' ? session.itemIds.length : upToCurrent;
  return { ...session, mode, revealedCount, heldId: null };
}

export function startOver(session: Session): Session {
  return { ...session, mode: 'oneAtATime', revealedCount: 1, heldId: null };
}

export function hold(session: Session, id: ItemId | null): Session {
  return id === null || revealedIds(session).includes(id) ? { ...session, heldId: id } : session;
}
