import type { Handover } from './handover';
import type { ItemId } from './item';
import { hasFeature } from './plans';
import { nextHiddenIndex, revealedIds } from './session';

/** All that a guest's screens ever learn. Nothing in it names or counts an unrevealed item. */
export interface GuestView {
  ids: readonly ItemId[];
  missingIds: ReadonlySet<ItemId>;
  hasHiddenNext: boolean;
  isLocked: boolean;
  isOneAtATime: boolean;
  isHeld: boolean;
  isChildMode: boolean;
  offers: { lock: boolean; oneAtATime: boolean; childMode: boolean };
}

/** Null when there is no readable session to show. */
export function guestView(
  { session, isLocked }: Handover,
  missingIds: ReadonlySet<ItemId>,
): GuestView | null {
  if (!session) return null;
  const { heldId, tier } = session;
  const ids = revealedIds(session).filter((id) => heldId === null || id === heldId);
  return {
    ids,
    missingIds: new Set(ids.filter((id) => missingIds.has(id))),
    hasHiddenNext: nextHiddenIndex(session, missingIds) !== -1,
    isLocked,
    isOneAtATime: session.mode === 'oneAtATime',
    isHeld: heldId !== null,
    isChildMode: isLocked && session.isChildMode,
    offers: {
      lock: hasFeature(tier, 'lock'),
      oneAtATime: hasFeature(tier, 'oneAtATime'),
      childMode: hasFeature(tier, 'childMode'),
    },
  };
}

/** The wanted item if it may be seen, else the first that may. */
export function currentIn(ids: readonly ItemId[], wantedId: ItemId | null): ItemId | null {
  return wantedId !== null && ids.includes(wantedId) ? wantedId : (ids[0] ?? null);
}

/** What takes the screen when an item goes: the one after it, else the one before. */
export function neighbourOf(ids: readonly ItemId[], id: ItemId): ItemId | null {
  const index = ids.indexOf(id);
  return ids[index + 1] ?? ids[index - 1] ?? null;
}

/** A slideshow walks what is already visible, from the start when `afterId` is null. */
export function nextSlide({ ids, missingIds }: GuestView, afterId: ItemId | null): ItemId | null {
  const start = afterId === null ? 0 : ids.indexOf(afterId) + 1;
  return ids.find((id, index) => index >= start && !missingIds.has(id)) ?? null;
}
