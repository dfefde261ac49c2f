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
  isLocked,
  read,
  show,
  start,
} from '../../test/device/actions';
import { billing } from '../platform/billing';
import { questionAtom } from './dialogs';
import * as guest from './guest';
import { handOver } from './handOver';
import { historyViewAtom } from './history';
import { guestViewAtom } from './position';
import { currentHandover, draftAtom, settingsAtom } from './records';
import { changeSettings } from './settings';
import { choosePhotos, setDraftLock } from './setup';
import { ownerSheetAtom } from './visit';

const shownIds = () => read(guestViewAtom).ids;

beforeEach(async () => {
  jest.restoreAllMocks();
  await launchFresh();
  await buyPlus();
});

describe('a locked session', () => {
  beforeEach(() => show(['a', 'b', 'c'], { wantsLock: true }));

  test('comes back locked after a relaunch or a return, without prompting', async () => {
    await launch();
    emit('leave', true);
    emit('return');
    await settle();
    expect([isLocked(), shownIds(), device.promptCount]).toEqual([true, ['a', 'b', 'c'], 0]);
  });

  test.each([
    ['a damaged session', () => device.storage.set('session', '{"version":1,"val')],
    [
      'a session from a newer release',
      () => device.storage.set('session', '{"version":2,"value":1}'),
    ],
    ['a lost session', () => device.storage.delete('session')],
    ['a damaged lock', () => device.storage.set('lock', 'false')],
    ['a lost lock', () => device.storage.delete('lock')],
  ])('stays locked with %s, and the owner can get out', async (_, damage) => {
    damage();
    await launch();
    device.authAnswer = 'failed';
    await guest.recover();
    expect(isLocked()).toBe(true);
    device.authAnswer = 'passed';
    await guest.recover();
    expect(currentHandover()).toBeNull();
  });

  test.each(['failed', 'cancelled', 'lockedOut'])(
    'a %s prompt keeps it locked; retry works',
    async (result) => {
      device.authAnswer = result;
      await guest.unlock();
      expect(isLocked()).toBe(true);
      device.authAnswer = 'passed';
      await guest.unlock();
      expect(isLocked()).toBe(false);
    },
  );

  test('a double tap starts one prompt, and one that never answers can be retried', async () => {
    device.authAnswer = null;
    await start(guest.unlock);
    await start(guest.unlock);
    expect(device.promptCount).toBe(1);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
    await start(guest.unlock);
    device.openPrompts[0]('passed');
    await settle();
    expect(isLocked()).toBe(true);
    device.openPrompts[1]('passed');
    await settle();
    expect(isLocked()).toBe(false);
  });

  test('one prompt covers one visit to the menu, and no more', async () => {
    await guest.openOwnerSheet('menu');
    await guest.openOwnerSheet('reorder');
    guest.moveItem('c', 0);
    guest.removeItem('a');
    guest.closeOwnerSheet();
    guest.removeItem('b');
    expect([shownIds(), device.promptCount]).toEqual([['c', 'b'], 1]);
  });

  test('leaving voids the grant and closes what the owner had open', async () => {
    await guest.openOwnerSheet('reorder');
    device.dismissals = 0;
    emit('leave', false);
    guest.removeItem('a');
    expect([read(ownerSheetAtom), shownIds().length, device.dismissals]).toEqual([null, 3, 1]);
  });

  test('going to the background for the prompt or the picker is not leaving', async () => {
    device.authAnswer = null;
    let finishPicking;
    device.selection = new Promise((resolve) => (finishPicking = resolve));
    await start(guest.addPhotos);
    emit('leave', false);
    device.openPrompts[0]('passed');
    await settle();
    emit('leave', false);
    finishPicking([{ id: 'd', isVideo: false }]);
    await settle();
    expect([shownIds(), isLocked()]).toEqual([['a', 'b', 'c', 'd'], true]);
  });

  test('picks made after the owner has left are not added', async () => {
    let finishPicking;
    device.selection = new Promise((resolve) => (finishPicking = resolve));
    await start(guest.addPhotos);
    emit('leave', true);
    finishPicking([{ id: 'secret', isVideo: false }]);
    await settle();
    expect(shownIds()).toEqual(['a', 'b', 'c']);
  });

  test('a phone whose passcode was removed unlocks with a notice', async () => {
    device.hasPasscode = false;
    await guest.unlock();
    expect([isLocked(), device.toasts]).toEqual([false, ['No passcode is set']]);
  });

  test('a plan that ends neither unlocks nor cuts it, and unlocking is free', async () => {
    billing.simulateExpiry();
    await settle();
    expect(isLocked()).toBe(true);
    await guest.startOver();
    await guest.unlock();
    expect([isLocked(), shownIds()]).toEqual([false, ['a']]);
  });

  test('a share-in is dropped with its staged files', async () => {
    const staged = shareIn('x');
    await settle();
    expect([staged.fate, read(questionAtom), device.promptCount]).toEqual(['discarded', null, 0]);
  });

  test('the screen is pinned and awake until it ends', async () => {
    expect([device.isContained, device.isAwake]).toEqual([true, true]);
    await endSession();
    expect([device.isContained, device.isAwake]).toEqual([false, false]);
  });

  test('ending it has authenticated the owner, so choosing asks no more', async () => {
    await endSession();
    await choosePhotos();
    expect(device.promptCount).toBe(1);
  });

  test('an earlier unlock does not vouch for whoever ends it', async () => {
    await guest.unlock();
    await endSession();
    expect(read(historyViewAtom).access).toBe('needsOwner');
  });
});

describe('locking', () => {
  test('by hand authenticates first, in Setup and in the Viewer', async () => {
    device.authAnswer = 'failed';
    select('a');
    await choosePhotos();
    await setDraftLock(true);
    await handOver();
    await guest.lock(false);
    expect([isLocked(), device.promptCount]).toEqual([false, 2]);
  });

  test('is refused on a device without a passcode', async () => {
    await show(['a']);
    device.hasPasscode = false;
    await guest.lock(false);
    expect([isLocked(), device.toasts]).toEqual([false, ['Cannot lock']]);
  });

  test('Lock When Handing Over does not prompt', async () => {
    await changeSettings({ lockOnHandOver: true, skipChoice: true });
    select('a');
    await choosePhotos();
    expect([isLocked(), device.promptCount]).toEqual([true, 0]);
  });

  test.each([
    ['the passcode is gone', () => (device.hasPasscode = false)],
    ['Plus has ended', () => billing.simulateExpiry()],
  ])('Lock When Handing Over asks before handing over unlocked when %s', async (_, lapse) => {
    await changeSettings({ lockOnHandOver: true, skipChoice: true });
    lapse();
    await launch();
    select('a');
    await choosePhotos();
    await start(handOver);
    expect([currentHandover(), read(questionAtom).title]).toEqual([
      null,
      'Hand over without a lock?',
    ]);
    await answer(true);
    expect(isLocked()).toBe(false);
  });

  test('a session that cannot be stored is not shown, and the picks are kept', async () => {
    select('a');
    await choosePhotos();
    device.isStorageFull = true;
    await handOver();
    expect([currentHandover(), read(draftAtom).itemIds]).toEqual([null, ['a']]);
    expect(device.toasts).toEqual(['Storage is full']);
  });
});

describe('an unlocked session', () => {
  beforeEach(() => show(['a', 'b']));

  test('is reordered, shared and ended without a prompt', async () => {
    await guest.openOwnerSheet('reorder');
    guest.moveItem('b', 0);
    await guest.share('all');
    await endSession();
    expect([device.sent, device.promptCount]).toEqual([
      [{ ids: ['b', 'a'], keepsLocation: false }],
      0,
    ]);
  });

  test('adding photos authenticates first', async () => {
    device.authAnswer = 'failed';
    await guest.openOwnerSheet('menu');
    await guest.addPhotos();
    expect([device.promptCount, device.pickerOpenings.length]).toEqual([1, 1]);
  });

  test('afterwards the picker, History and settings ask once, even after a relaunch', async () => {
    await endSession();
    await launch();
    device.authAnswer = 'failed';
    await choosePhotos();
    await changeSettings({ checksOwnerAfterSession: false });
    expect(device.pickerOpenings).toHaveLength(1);
    expect(read(settingsAtom).checksOwnerAfterSession).toBe(true);
    expect(read(historyViewAtom)).toEqual({ access: 'needsOwner' });

    Object.assign(device, { authAnswer: 'passed', promptCount: 0, selection: [] });
    await choosePhotos();
    await choosePhotos();
    expect([device.promptCount, read(historyViewAtom).access]).toEqual([1, 'open']);
  });

  test('a share-in asks to end it, and then for the owner', async () => {
    const refused = shareIn('x');
    await settle();
    await answer(false);
    expect([refused.fate, shownIds()]).toEqual(['discarded', ['a', 'b']]);

    device.authAnswer = 'failed';
    shareIn('y');
    await settle();
    await answer(true);
    expect([currentHandover(), read(draftAtom), device.copies.has('y')]).toEqual([
      null,
      null,
      true,
    ]);
  });

  test('the owner is told before a file goes out with its location', async () => {
    device.uncleanable.add('b');
    await start(() => guest.share('all'));
    expect(read(questionAtom).message).toMatch(/location could not be removed from 1 file/);
    await answer(false);
    expect(device.sent).toEqual([]);
  });

  test('a hold survives a relaunch', async () => {
    guest.select('b');
    await guest.setHeld(true);
    await launch();
    expect(shownIds()).toEqual(['b']);
  });
});

test('only revealed items are shared', async () => {
  await show(['a', 'b', 'c'], { mode: 'oneAtATime' });
  guest.revealNext();
  await guest.share('all');
  await guest.share('current');
  expect(device.sent.map(({ ids }) => ids)).toEqual([['a', 'b'], ['b']]);
});
