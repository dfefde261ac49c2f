import type { PickedItem } from '../domain/item';
import { hasFeature, plans, type Tier } from '../domain/plans';
import { t } from '../i18n';
import { toast } from '../platform/toast';

export function whyLeftOut(leftOut: readonly PickedItem[], tier: Tier): 'video' | 'pickLimit' {
  const isVideoAlone = !hasFeature(tier, 'video') && leftOut.every(({ isVideo }) => isVideo);
  return isVideoAlone ? 'video' : 'pickLimit';
}

export function explainLeftOut(leftOut: readonly PickedItem[], tier: Tier): void {
  if (leftOut.length === 0) return;
  const limit = plans[tier].pickLimit;
  toast(t(`toast.leftOut.${whyLeftOut(leftOut, tier)}`, { returnObjects: true, limit }));
}
