import { atom } from 'jotai';
import { noteClock, tierAt } from '../domain/entitlement';
import type { Tier } from '../domain/plans';
import { entitlementAtom, records } from './records';
import { store } from './store';

/** A reading is stored only this often: it matters in days. */
const CLOCK_NOTE_INTERVAL_MS = 60_000;

const clockTickAtom = atom(0);

export const tierAtom = atom((get) => {
  get(clockTickAtom);
  return tierAt(get(entitlementAtom), Date.now());
});

/** Judges the cached plan by the clock as it reads now. */
export function currentTier(): Tier {
  const cached = store.get(entitlementAtom);
  const now = Date.now();
  if (cached.tier !== 'free' && now - Date.parse(cached.lastSeenAt) > CLOCK_NOTE_INTERVAL_MS) {
    records.entitlement.save(noteClock(cached, now));
  }
  store.set(clockTickAtom, (tick) => tick + 1);
  return store.get(tierAtom);
}
