import { questionAtom } from '../../src/state/dialogs';
import { end } from '../../src/state/guest';
import { handOver } from '../../src/state/handOver';
import { storedHistoryAtom } from '../../src/state/historyRecords';
import { purchase } from '../../src/state/plan';
import { currentHandover } from '../../src/state/records';
import { changeDraft, choosePhotos } from '../../src/state/setup';
import { store } from '../../src/state/store';
import { select, settle } from '.';

export const read = (atom) => store.get(atom);
export const buyPlus = () => purchase('plus_monthly');
export const storedSets = () => read(storedHistoryAtom).entries;
export const isLocked = () => currentHandover()?.isLocked;

/** Runs a command up to the point where it waits for somebody. */
export async function start(command) {
  void command();
  await settle();
}

export async function answer(isYes) {
  read(questionAtom).answer(isYes);
  await settle();
}

export async function show(ids, options = {}) {
  select(...ids);
  await choosePhotos();
  changeDraft((draft) => ({ ...draft, ...options }));
  await handOver();
  await settle();
}

export async function endSession() {
  await start(end);
  await answer(true);
}
