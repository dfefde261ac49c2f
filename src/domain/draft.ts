import * as z from 'zod/mini';
import type { ItemId, PickedItem } from './item';
import { moveTo, without } from './order';
import { admit, hasFeature, idsOf, newPicks, roomLeft, tiers, type Tier } from './plans';
import { itemIdsSchema, modeSchema, pickedItemsSchema } from './schemas';
import type { Settings } from './settings';

/** A session that is still being set up. */
export const draftSchema = z.object({
  itemIds: itemIdsSchema,
  videoIds: itemIdsSchema,
  /** Picks that the plan does not allow, kept so that a purchase brings them back. */
  leftOut: pickedItemsSchema,
  /** The tier whose limits were applied. */
  tier: z.enum(tiers),
  mode: modeSchema,
  wantsLock: z.boolean(),
  wantsChildMode: z.boolean(),
  /** The History entry that is being shown again. */
  sourceEntryId: z.nullable(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

export function emptyDraft(settings: Settings, tier: Tier): Draft {
  return {
    itemIds: [],
    videoIds: [],
    leftOut: [],
    tier,
    mode: settings.defaultOneAtATime && hasFeature(tier, 'oneAtATime') ? 'oneAtATime' : 'all',
    // Kept even where it cannot be honoured, so that handing over has to say so.
    wantsLock: settings.lockOnHandOver,
    wantsChildMode: false,
    sourceEntryId: null,
  };
}

export function addPicks(draft: Draft, picks: readonly PickedItem[]): Draft {
  const room = roomLeft(draft.tier, draft.itemIds.length);
  const { kept, leftOut } = admit(newPicks(picks, draft.itemIds), draft.tier, room);
  const itemIds = [...draft.itemIds, ...idsOf(kept)];
  return {
    ...draft,
    itemIds,
    videoIds: [...draft.videoIds, ...idsOf(kept.filter(({ isVideo }) => isVideo))],
    leftOut: newPicks([...draft.leftOut, ...leftOut], itemIds),
  };
}

/** Applies a new tier's limits: an upgrade brings picks back, a drop keeps the first ones. */
export function fitToTier(draft: Draft, tier: Tier): Draft {
  if (tier === draft.tier) return draft;
  const videoIds = new Set(draft.videoIds);
  const picks = draft.itemIds.map((id) => ({ id, isVideo: videoIds.has(id) }));
  const emptied = { ...draft, tier, itemIds: [], videoIds: [], leftOut: [] };
  return addPicks(emptied, [...picks, ...draft.leftOut]);
}

export function moveInDraft(draft: Draft, id: ItemId, toIndex: number): Draft {
  return { ...draft, itemIds: moveTo(draft.itemIds, id, toIndex) };
}

export function removeFromDraft(draft: Draft, id: ItemId): Draft {
  return { ...draft, itemIds: without(draft.itemIds, id) };
}
