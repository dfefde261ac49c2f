import type { ItemId, PickedItem } from './item';

export const tiers = ['free', 'noAds', 'plus'] as const;
export type Tier = (typeof tiers)[number];

export type Feature = 'lock' | 'oneAtATime' | 'childMode' | 'history' | 'video' | 'shareIn';

export interface Plan {
  pickLimit: number;
  showsAds: boolean;
  features: readonly Feature[];
}

export const plans: Record<Tier, Plan> = {
  free: { pickLimit: 5, showsAds: true, features: [] },
  noAds: { pickLimit: 10, showsAds: false, features: [] },
  plus: {
    pickLimit: Infinity,
    showsAds: false,
    features: ['lock', 'oneAtATime', 'childMode', 'history', 'video', 'shareIn'],
  },
};

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return plans[tier].features.includes(feature);
}

export function roomLeft(tier: Tier, count: number): number {
  return Math.max(0, plans[tier].pickLimit - count);
}

/** Splits picks into the first that the plan allows and the rest. */
export function admit(picks: readonly PickedItem[], tier: Tier, room: number) {
  const allowsVideo = hasFeature(tier, 'video');
  const allowed = picks.filter(({ isVideo }) => allowsVideo || !isVideo);
  const kept = allowed.slice(0, room);
  const isKept = new Set(kept);
  return { kept, leftOut: picks.filter((pick) => !isKept.has(pick)) };
}

export function newPicks(picks: readonly PickedItem[], taken: readonly ItemId[]): PickedItem[] {
  const seen = new Set(taken);
  return picks.filter(({ id }) => !seen.has(id) && seen.add(id));
}

export const idsOf = (picks: readonly PickedItem[]): ItemId[] => picks.map(({ id }) => id);
