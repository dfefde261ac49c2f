import fc from 'fast-check';
import { addPicks, emptyDraft, fitToTier } from './draft';
import { guestView, nextSlide } from './guestView';
import { reduce } from './handover';
import { plans, tiers } from './plans';
import { sessionSchema, startSession } from './session';
import { defaultSettings } from './settings';

const seeded = { seed: 7, numRuns: 500 };
const none = new Set();
const photos = (ids) => [...ids].map((id) => ({ id, isVideo: false }));
const draftOf = (picks, tier = 'plus') => addPicks(emptyDraft(defaultSettings, tier), picks);
const owner = { sessionId: 's' };

function begin(ids, mode, { tier = 'plus', isLocked = false } = {}) {
  const draft = { ...draftOf(photos(ids), tier), mode };
  return { session: startSession(draft, { id: 's', now: 0, isLocked }), isLocked };
}

const after = (handover, ...actions) =>
  actions.reduce((now, action) => reduce(now, action, owner), handover);
const seen = (handover, missing = none) => guestView(handover, missing).ids.join('');
const reveal = { type: 'reveal', missingIds: none };

const id = fc.constantFrom(...'abcdefx');
const action = fc.oneof(
  fc.constant(reveal),
  fc.record({ type: fc.constant('move'), id, toIndex: fc.integer({ min: -2, max: 9 }) }),
  fc.record({ type: fc.constantFrom('remove', 'hold'), id }),
  fc.record({ type: fc.constant('add'), picks: fc.array(id).map(photos) }),
  fc.record({
    type: fc.constant('switchMode'),
    mode: fc.constantFrom('all', 'oneAtATime'),
    currentId: id,
  }),
  fc.record({ type: fc.constant('lock'), isChildMode: fc.boolean() }),
  fc.record({ type: fc.constantFrom('startOver', 'unlock') }),
);

test('only a reveal, Start Over or a switch to all brings a hidden item into view', () => {
  const property = fc.property(fc.array(action, { minLength: 5, maxLength: 30 }), (actions) => {
    let handover = begin('abcdef', 'oneAtATime');
    for (const step of actions) {
      const outcome = reduce(handover, step, owner);
      if (outcome.kind !== 'changed') return;
      const hidden = handover.session.itemIds.slice(handover.session.revealedCount);
      const slippedIn = [...seen(outcome)].filter((one) => hidden.includes(one));
      if (step.mode !== 'all') {
        expect(slippedIn.length).toBeLessThanOrEqual(
          ['reveal', 'startOver'].includes(step.type) ? 1 : 0,
        );
      }
      expect(sessionSchema.safeParse(outcome.session).success).toBe(true);
      expect(new Set(outcome.session.itemIds).size).toBe(outcome.session.itemIds.length);
      handover = outcome;
    }
  });
  fc.assert(property, seeded);
});

test("while locked, every owner action is refused without this session's grant", () => {
  const ownerAction = fc
    .oneof(action, fc.constant({ type: 'end' }))
    .filter(({ type }) => type !== 'reveal');
  const badGrant = fc.constantFrom(null, { sessionId: 'earlier' }, { sessionId: null });
  const locked = begin('abc', 'all', { isLocked: true });
  fc.assert(
    fc.property(
      ownerAction,
      badGrant,
      (step, grant) => reduce(locked, step, grant).kind === 'refused',
    ),
    seeded,
  );
});

test('the guest view is the same however many items are still hidden', () => {
  expect(guestView(begin('ab', 'oneAtATime'), none)).toEqual(
    guestView(begin('axyz', 'oneAtATime'), new Set('y')),
  );
});

test('removing the only revealed item shows nothing until the next reveal', () => {
  const emptied = after(begin('abc', 'oneAtATime'), { type: 'remove', id: 'a' });
  expect([seen(emptied), seen(after(emptied, reveal))]).toEqual(['', 'b']);
});

test('removing the last item ends the session', () => {
  expect(after(begin('a', 'all'), { type: 'remove', id: 'a' }).kind).toBe('ended');
});

test('a reveal passes over missing items, and there is no next when only those remain', () => {
  const missingIds = new Set('bd');
  const revealed = after(begin('abcd', 'oneAtATime'), { type: 'reveal', missingIds });
  expect(guestView(revealed, missingIds)).toMatchObject({ ids: [...'abc'], hasHiddenNext: false });
});

test('switching to one at a time keeps what led up to the current item', () => {
  const switched = after(begin('abcd', 'all'), {
    type: 'switchMode',
    mode: 'oneAtATime',
    currentId: 'b',
  });
  expect(seen(switched)).toBe('ab');
});

test('a held item is all there is to see, and nothing can be revealed', () => {
  const held = after(begin('abc', 'oneAtATime'), reveal, { type: 'hold', id: 'a' }, reveal);
  expect([seen(held), seen(after(held, { type: 'hold', id: null }))]).toEqual(['a', 'ab']);
});

test('a slideshow skips missing items and stops at the last revealed one', () => {
  const view = guestView(after(begin('abcd', 'oneAtATime'), reveal, reveal), new Set('b'));
  expect([null, 'a', 'c'].map((from) => nextSlide(view, from))).toEqual(['a', 'c', null]);
});

test('a free session gets no Plus feature and no sixth item', () => {
  const free = begin('abcd', 'all', { tier: 'free' });
  expect(after(free, { type: 'startOver' }).kind).toBe('refused');
  expect(after(free, { type: 'lock', isChildMode: false }).kind).toBe('refused');
  expect(seen(after(free, { type: 'add', picks: photos('efg') }))).toBe('abcde');
});

test('a draft keeps the first picks that its plan allows, and no change of plan loses one', () => {
  const picks = fc.uniqueArray(fc.record({ id: fc.uuid(), isVideo: fc.boolean() }), {
    selector: (pick) => pick.id,
    maxLength: 30,
    size: 'max',
  });
  const tier = fc.constantFrom(...tiers);
  const property = fc.property(picks, tier, fc.array(tier), (picked, first, later) => {
    const draft = draftOf(picked, first);
    const allowed = picked.filter(({ isVideo }) => first === 'plus' || !isVideo);
    expect(draft.itemIds).toEqual(allowed.slice(0, plans[first].pickLimit).map((pick) => pick.id));
    const onPlus = [...later, 'plus'].reduce(fitToTier, draft);
    expect([...onPlus.itemIds].sort()).toEqual(picked.map((pick) => pick.id).sort());
  });
  fc.assert(property, seeded);
});
