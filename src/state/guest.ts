// The guest screens' only door to the app's state: the guest view, and commands that guard themselves.
import { atom, useAtomValue } from 'jotai';
import type { ItemId } from '../domain/item';
import { questionAtom, runningJobAtom } from './dialogs';
import { currentIdAtom, goTo, guestViewAtom, missingIdsAtom } from './position';
import { isAwayAtom } from './presence';
import { settingsAtom } from './records';
import { dispatch } from './session';
import { store } from './store';
import { ownerSheetAtom } from './visit';

export * from './ownerActions';
export { engageContainment } from './session';
export { share } from './share';
export { endVisit as closeOwnerSheet } from './visit';

const isInterruptedAtom = atom(
  (get) =>
    get(isAwayAtom) || Boolean(get(ownerSheetAtom) ?? get(questionAtom) ?? get(runningJobAtom)),
);

export const useGuestView = () => useAtomValue(guestViewAtom);
export const useCurrentId = () => useAtomValue(currentIdAtom);
export const useOwnerSheet = () => useAtomValue(ownerSheetAtom);
export const useSlideshowSeconds = () => useAtomValue(settingsAtom).slideshowSeconds;
/** The app is away, or a sheet or dialog covers the photos. */
export const useIsInterrupted = () => useAtomValue(isInterruptedAtom);

export function select(id: ItemId): void {
  if (store.get(guestViewAtom)?.ids.includes(id)) goTo(id);
}

export function revealNext(): void {
  if (!store.get(guestViewAtom)?.hasHiddenNext) return;
  if (dispatch({ type: 'reveal', missingIds: store.get(missingIdsAtom) }, null)) {
    goTo(store.get(guestViewAtom)?.ids.at(-1) ?? null);
  }
}
