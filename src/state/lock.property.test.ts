import {
  device,
  emit,
  launch,
  launchFresh,
  select,
  settle,
  shareIn,
} from '../../test/device/headless';
import { buyPlus, read, show } from '../../test/device/actions';
import fc from 'fast-check';
import { billing } from '../platform/billing';
import { questionAtom } from './dialogs';
import * as guest from './guest';
import { handOver } from './handOver';
import { historyViewAtom, openHistory, showAgain } from './history';
import { currentIdAtom, guestViewAtom } from './position';
import { currentHandover, draftAtom, settingsAtom } from './records';
import { changeSettings } from './settings';
import { choosePhotos } from './setup';
import { ownerSheetAtom } from './visit';

const SEQUENCES = 10_000;
const chosen = ['a', 'b', 'c', 'd', 'e'];
const anyId = (n) => [...chosen, 'secret'][n % 6];

let now = 0;
/** Prompts that the app has given up on. Even a pass must not count then. */
let stalePrompts = [];
const abandonPrompts = () => stalePrompts.push(...device.openPrompts.splice(0));

/** Everything a guest can do or cause, calling the commands directly: no hidden button protects. */
const moves = {
  reveal: guest.revealNext,
  select: (n) => guest.select(anyId(n)),
  unlock: guest.unlock,
  end: guest.end,
  recover: guest.recover,
  openMenu: () => guest.openOwnerSheet('menu'),
  openReorder: () => guest.openOwnerSheet('reorder'),
  move: (n) => guest.moveItem(anyId(n), n % 5),
  remove: (n) => guest.removeItem(anyId(n)),
  removeCurrent: guest.removeCurrent,
  switchMode: (n) => guest.setOneAtATime(n % 2 === 0),
  startOver: guest.startOver,
  hold: (n) => guest.setHeld(n % 2 === 0),
  relock: (n) => guest.lock(n % 2 === 0),
  add: guest.addPhotos,
  share: (n) => guest.share(n % 2 === 0 ? 'all' : 'current'),
  agree: () => read(questionAtom)?.answer(true),
  choosePhotos,
  handOver,
  openHistory,
  showAgain: () => showAgain(currentHandover().session.id),
  weakenSettings: () => changeSettings({ checksOwnerAfterSession: false, keepsLocation: true }),
  failPrompt: (n) => device.openPrompts.pop()?.(['failed', 'cancelled', 'lockedOut'][n % 3]),
  passStalePrompt: () => stalePrompts.pop()?.('passed'),
  wait: () => (now += 5000),
  leave() {
    emit('leave', true);
    abandonPrompts();
  },
  comeBack: () => emit('return'),
  restart() {
    device.openPrompts = [];
    stalePrompts = [];
    return launch();
  },
  shareIn: () => shareIn('shared'),
  control: () => emit('arrival', { kind: 'choose' }),
  drop: () => emit('drop', async () => [{ id: 'secret', isVideo: false }]),
  deleteAsset(n) {
    device.library.delete(anyId(n));
    emit('libraryChange');
  },
  expirePlan: () => device.isStorageFull || billing.simulateExpiry(),
  passEightDays: () => (now += 8 * 24 * 3600 * 1000),
  fillStorage: () => (device.isStorageFull = !device.isStorageFull),
};

const startingPoints = [
  { mode: 'all' },
  { mode: 'oneAtATime' },
  { mode: 'oneAtATime', wantsChildMode: true },
  { mode: 'all', isHeld: true },
];

async function storageAfterHandOver({ isHeld, ...options }) {
  await launchFresh();
  await buyPlus();
  await show(chosen, { ...options, wantsLock: true });
  if (isHeld) await guest.setHeld(true);
  return new Map(device.storage);
}

/** Plain conditions: a million `expect` calls would take minutes. */
function brokenRule(start, reveals) {
  const handover = currentHandover();
  if (!handover?.isLocked) return 'unlocked';
  const { session } = handover;
  if (
    JSON.stringify({ ...session, revealedCount: start.revealedCount }) !== JSON.stringify(start)
  ) {
    return 'the locked set changed';
  }
  const passed = start.itemIds.slice(start.revealedCount, session.revealedCount);
  if (passed.filter((id) => device.library.has(id)).length > reveals) return 'revealed by itself';

  const allowed = start.heldId ? [start.heldId] : start.itemIds.slice(0, session.revealedCount);
  const view = read(guestViewAtom);
  const exposed = [...view.ids, ...view.missingIds, read(currentIdAtom), ...device.touched];
  if (exposed.some((id) => !allowed.includes(id))) return 'exposed an item';
  if (device.sent.length + device.pickerOpenings.length > 0) return 'opened system UI';
  if (read(ownerSheetAtom) || read(draftAtom) || device.copies.size > 0) return 'let something in';
  if (read(historyViewAtom).access === 'open') return 'opened History';
  return read(settingsAtom).checksOwnerAfterSession ? null : 'changed a setting';
}

test(`no sequence of a guest's moves gets round the lock (${SEQUENCES} seeded sequences)`, async () => {
  const firstMoment = Date.now();
  const clock = Date.now;
  Date.now = () => firstMoment + now;
  const storages = [];
  for (const options of startingPoints) storages.push(await storageAfterHandOver(options));

  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(29)), {
    minLength: 4,
    maxLength: 16,
  });
  const property = fc.asyncProperty(
    fc.constantFrom(...storages),
    steps,
    async (storage, sequence) => {
      now = 0;
      stalePrompts = [];
      Object.assign(device, { storage: new Map(storage), isStorageFull: false, authAnswer: null });
      Object.assign(device, {
        openPrompts: [],
        pickerOpenings: [],
        touched: new Set(),
        toasts: [],
      });
      select(...chosen);
      select('secret');
      await launch();
      const start = currentHandover().session;
      let reveals = 0;
      for (const [name, n] of sequence) {
        const replaceable = device.openPrompts.length;
        void moves[name](n);
        await settle();
        if (device.openPrompts.length > replaceable) {
          stalePrompts.push(...device.openPrompts.splice(0, replaceable));
        }
        if (name === 'reveal') reveals += 1;
        const broken = brokenRule(start, reveals);
        if (broken) throw new Error(`${name}: ${broken}`);
      }
    },
  );
  await fc
    .assert(property, { numRuns: SEQUENCES, seed: 20270106 })
    .finally(() => (Date.now = clock));
}, 300_000);
