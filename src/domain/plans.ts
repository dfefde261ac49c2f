export const tiers = ['free', 'noAds', 'plus'] as const;
export type Tier = (typeof tiers)[number];

export type Feature = 'lock' | 'oneAtATime' | 'childMode' | 'history' | 'video' | 'shareIn';

export interface Plan {
  /** Null means no limit. */
  pickLimit: number | null;
  showsAds: boolean;
  features: readonly Feature[];
}

export const plans: Record<Tier, Plan> = {
  free: { pickLimit: 5, showsAds: true, features: [] },
  noAds: { pickLimit: 10, showsAds: false, features: [] },
  plus: {
    pickLimit: null,
    showsAds: false,
    features: ['lock', 'oneAtATime', 'childMode', 'history', 'video', 'shareIn'],
  },
};

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return plans[tier].features.includes(feature);
}
