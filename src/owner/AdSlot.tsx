import { useAtomValue } from 'jotai';
import { plans } from '../domain/plans';
import { ads } from '../platform/ads';
import { openPaywall } from '../state/paywall';
import { settingsAtom } from '../state/records';
import { tierAtom } from '../state/tier';

export function AdSlot() {
  const { adsConsent } = useAtomValue(settingsAtom);
  if (!plans[useAtomValue(tierAtom)].showsAds) return null;
  return <ads.Banner consent={adsConsent} onUpgrade={() => void openPaywall('plans')} />;
}
