import { atom } from 'jotai';
import { picker } from '../platform/picker';
import { sender } from '../platform/sender';
import { closeDialogs } from './dialogs';
import { saveToHistory } from './historyUpkeep';
import { cancelPrompt } from './prompt';
import { currentHandover } from './records';
import { store } from './store';
import { forgetSystemUi, isSystemUiOpen } from './systemUi';
import { endVisit } from './visit';

export const isAwayAtom = atom(false);

/** The phone may have changed hands: whatever the owner had open or under way is over. */
export function dropOwnerWork(): void {
  cancelPrompt();
  endVisit();
  closeDialogs();
  picker.dismiss();
  sender.dismiss();
  forgetSystemUi();
}

export function onLeave(isCertain: boolean): void {
  store.set(isAwayAtom, true);
  if (isCertain || !isSystemUiOpen()) dropOwnerWork();
  const session = currentHandover()?.session;
  if (session) saveToHistory(session);
}
