import { atom } from 'jotai';
import { t } from '../i18n';
import { canAuthenticateAtom, checkCanAuthenticate, prompt } from './prompt';
import { currentHandover, records, settingsAtom } from './records';
import { store } from './store';

const isCheckOwedAtom = atom(
  (get) =>
    get(records.ownerCheck.atom).status !== 'absent' && get(settingsAtom).checksOwnerAfterSession,
);

/** A guest may have ended the last session and still be holding the phone. */
export const isOwnerInDoubtAtom = atom(
  (get) => get(isCheckOwedAtom) && get(canAuthenticateAtom) !== false,
);

export function isOwnerPresent(): boolean {
  records.ownerCheck.refresh();
  return currentHandover() === null && !store.get(isOwnerInDoubtAtom);
}

/** Stands before everything that would show other photos. It prompts once after each session. */
export async function confirmOwner(): Promise<boolean> {
  if (currentHandover()) return false;
  records.ownerCheck.refresh();
  if (store.get(isCheckOwedAtom) && (await checkCanAuthenticate())) {
    const result = await prompt(t('auth.ownerCheck'));
    const hasPassed = result === 'passed' || result === 'notSetUp';
    if (hasPassed && !currentHandover()) records.ownerCheck.remove();
  }
  return isOwnerPresent();
}
