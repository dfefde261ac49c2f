import {
  device,
  emit,
  launch,
  launchFresh,
  select,
  settle,
  shareIn,
} from '../../test/device/headless';
import {
  answer,
  buyPlus,
  endSession,
  read,
  show,
  start,
  storedSets,
} from '../../test/device/actions';
import { billing } from '../platform/billing';
import * as guest from './guest';
import { handOver } from './handOver';
import { deleteEntries, historyViewAtom, openHistory, showAgain } from './history';
import { purchase, refreshEntitlement } from './plan';
import { draftAtom, entitlementAtom } from './records';
import { choosePhotos } from './setup';
import { currentTier } from './tier';

const DAY = 24 * 3600 * 1000;
const moveClock = (by) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + by);
const answerWith = (plus) => ({
  entitlements: { active: {} },
  standing: { plus, no_ads: { status: 'unknown' } },
});
const ended = () =>
  answerWith({ status: 'ended', purchaseId: read(entitlementAtom).remembered.plus });

async function keepSharedSet(...ids) {
  shareIn(...ids);
  await settle();
  await handOver();
  await endSession();
  await openHistory();
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await launchFresh();
  await buyPlus();
});

test('going to the background and End give one entry', async () => {
  await show(['a', 'b']);
  emit('leave', true);
  expect(storedSets()).toHaveLength(1);
  await guest.removeCurrent();
  await endSession();
  expect(storedSets().map(({ itemIds }) => itemIds)).toEqual([['b']]);
});

test('below Plus nothing is saved', async () => {
  await launchFresh();
  await purchase('noAds_monthly');
  await show(['a']);
  await endSession();
  expect(storedSets()).toEqual([]);
});

test("Show Again changes only the set's date", async () => {
  await keepSharedSet('x', 'y');
  const [before] = storedSets();
  moveClock(DAY);
  showAgain(before.id);
  await handOver();
  await guest.removeCurrent();
  await endSession();
  expect(storedSets()).toEqual([{ ...before, lastShownAt: new Date(Date.now()).toISOString() }]);
  expect([...device.copies]).toEqual(['x', 'y']);
});

test('deleting a set deletes its copies, except one that another set uses', async () => {
  await keepSharedSet('x', 'both');
  await keepSharedSet('both', 'y');
  await start(() => deleteEntries([storedSets()[0].id]));
  await answer(true);
  expect([...device.copies]).toEqual(['both', 'y']);
});

test('an unreadable entry costs no other, is not overwritten and stops the sweep', async () => {
  await keepSharedSet('x');
  await show(['a']);
  emit('leave', true);
  const key = `history/${storedSets()[1].id}`;
  device.storage.set(key, 'garbage');
  device.copies.add('maybe-its');
  await launch();
  await endSession();
  expect(storedSets().map(({ itemIds }) => itemIds)).toEqual([['x']]);
  expect([device.storage.get(key), device.copies.has('maybe-its')]).toEqual(['garbage', true]);
});

test('the end of Plus wipes History and its copies, after the running session', async () => {
  await keepSharedSet('x');
  await show(['a']);
  billing.simulateExpiry();
  await launch();
  expect(storedSets()).toHaveLength(1);
  await endSession();
  expect([storedSets(), [...device.copies], [...device.library]]).toEqual([[], [], ['a']]);
});

describe('a false expiry keeps History', () => {
  const offline = () => (device.isStoreReachable = false);
  const says = (standing) => (device.entitlementAnswer = answerWith(standing));

  test.each([
    ['the service is unreachable', 'plus', offline],
    ['six days offline', 'plus', () => [offline(), moveClock(6 * DAY)]],
    ['eight days offline', 'free', () => [offline(), moveClock(8 * DAY)]],
    ['the clock is a year behind', 'free', () => [offline(), moveClock(-365 * DAY)]],
    ["the stand-in's own date has passed", 'plus', () => moveClock(400 * DAY)],
    ['the cache is corrupt', 'free', () => [offline(), device.storage.set('entitlement', '{')]],
    ['the service has forgotten us', 'plus', () => device.storage.delete('demoStoreLedger')],
    ['the store is retrying a payment', 'free', () => says({ status: 'suspended' })],
    ['another purchase has ended', 'plus', () => says({ status: 'ended', purchaseId: 'other' })],
    [
      'a purchase is pending',
      'free',
      () => Object.assign(device, { entitlementAnswer: ended(), hasPendingPurchase: true }),
    ],
  ])('%s (the tier is then %s)', async (_, tier, cause) => {
    await keepSharedSet('x');
    cause();
    await launch();
    expect([currentTier(), storedSets().length, [...device.copies]]).toEqual([tier, 1, ['x']]);
    expect(read(historyViewAtom).access).toBe(tier === 'plus' ? 'open' : 'needsPlus');
  });

  test('a slow "ended" that a purchase overtakes', async () => {
    await keepSharedSet('x');
    const slowAnswer = ended();
    let arrive;
    device.entitlementAnswer = new Promise((resolve) => (arrive = resolve));
    await start(refreshEntitlement);
    device.entitlementAnswer = null;
    await purchase('plus_lifetime');
    arrive(slowAnswer);
    await settle();
    expect([currentTier(), storedSets().length]).toEqual(['plus', 1]);
  });

  test('setting the clock back does not bring the seven days back', async () => {
    offline();
    moveClock(8 * DAY);
    await launch();
    moveClock(-7 * DAY);
    await launch();
    expect(currentTier()).toBe('free');
  });
});

test('a plan that drops before hand-over keeps the first five, and an upgrade brings the rest back', async () => {
  select('1', '2', 'video', '3', '4', '5', '6');
  await choosePhotos();
  billing.simulateExpiry();
  await settle();
  expect(read(draftAtom).itemIds).toEqual(['1', '2', '3', '4', '5']);
  expect(device.toasts).toContain('Kept the first 5');
  await buyPlus();
  expect(read(draftAtom).itemIds).toHaveLength(7);
});
