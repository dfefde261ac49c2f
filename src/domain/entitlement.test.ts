import fc from 'fast-check';
import { applyAnswer, isWorthBuying, noEntitlement, OFFLINE_GRACE_MS, tierAt } from './entitlement';

const active = (purchaseId, productId) => ({
  purchaseId,
  productId,
  expirationDate: '2027-02-01T00:00:00.000Z',
  periodType: 'NORMAL',
  willRenew: true,
  isSandbox: false,
});
const answerOf = (plus, noAds = { status: 'unknown' }) => ({
  entitlements: {
    active: {
      plus: plus.status === 'active' ? active('ours', 'plus_monthly') : undefined,
      no_ads: noAds.status === 'active' ? active('small', 'noAds_monthly') : undefined,
    },
  },
  standing: { plus, no_ads: noAds },
});
const at = (now, hasPendingPurchase = false) => ({ now, hasPendingPurchase });
const onPlus = applyAnswer(noEntitlement, answerOf({ status: 'active' }), at(0));

test('a wipe is due only after an "ended" that names our purchase, with none pending', () => {
  const standing = fc.oneof(
    fc.record({ status: fc.constantFrom('active', 'suspended', 'unknown') }),
    fc.record({
      status: fc.constant('ended'),
      purchaseId: fc.constantFrom('ours', 'other', 'small'),
    }),
  );
  const step = fc.tuple(standing, standing, fc.nat(), fc.boolean());
  const property = fc.property(fc.array(step), (steps) => {
    let cached = onPlus;
    for (const [plus, noAds, seconds, isPending] of steps) {
      cached = applyAnswer(cached, answerOf(plus, noAds), at(seconds * 1000, isPending));
      expect(cached.isWipeDue).toBe(plus.purchaseId === 'ours' && !isPending);
      if (cached.isWipeDue) return;
    }
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('"unknown" answers do not renew the seven days', () => {
  const doubted = applyAnswer(onPlus, answerOf({ status: 'unknown' }), at(OFFLINE_GRACE_MS));
  expect([0, 1].map((extra) => tierAt(doubted, OFFLINE_GRACE_MS + extra))).toEqual([
    'plus',
    'free',
  ]);
});

test('a downgrade gives No Ads and ends History', () => {
  const answer = answerOf({ status: 'ended', purchaseId: 'ours' }, { status: 'active' });
  expect(applyAnswer(onPlus, answer, at(1))).toMatchObject({ tier: 'noAds', isWipeDue: true });
});

test('buying again before the wipe has run calls it off', () => {
  const due = applyAnswer(onPlus, answerOf({ status: 'ended', purchaseId: 'ours' }), at(1));
  expect(applyAnswer(due, answerOf({ status: 'active' }), at(2)).isWipeDue).toBe(false);
});

test('nothing is sold to someone who has it already', () => {
  expect(isWorthBuying('plus_yearly', 'plus_monthly')).toBe(true);
  expect(isWorthBuying('noAds_monthly', 'plus_monthly')).toBe(false);
  expect(isWorthBuying('plus_monthly', 'plus_lifetime')).toBe(false);
});
