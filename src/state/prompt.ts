import { atom } from 'jotai';
import { t } from '../i18n';
import { authenticator } from '../platform/auth';
import type { AuthResult } from '../platform/auth/types';
import { toast } from '../platform/toast';
import { store } from './store';
import { duringSystemUi } from './systemUi';

/** System prompts are modal: a tap that reaches us later than this means the prompt is gone. */
const DOUBLE_TAP_MS = 2000;

const openPromptAtom = atom<{ openedAt: number; controller: AbortController } | null>(null);

/** Null until the device has answered. */
export const canAuthenticateAtom = atom<boolean | null>(null);

export async function checkCanAuthenticate(): Promise<boolean> {
  // Doubt must lead to a prompt, not around one.
  const canAuthenticate = await authenticator.isAvailable().catch(() => true);
  store.set(canAuthenticateAtom, canAuthenticate);
  return canAuthenticate;
}

/** Whatever the open prompt answers from now on is ignored. */
export function cancelPrompt(): void {
  store.get(openPromptAtom)?.controller.abort();
  store.set(openPromptAtom, null);
}

/** One prompt at a time. Call it only for a deliberate action: the owner's face passes at a glance. */
export async function prompt(reason: string): Promise<AuthResult> {
  const open = store.get(openPromptAtom);
  if (open && Math.abs(Date.now() - open.openedAt) < DOUBLE_TAP_MS) return 'cancelled';
  cancelPrompt();

  const controller = new AbortController();
  const { signal } = controller;
  const aborted = new Promise<AuthResult>((resolve) => {
    signal.addEventListener('abort', () => resolve('cancelled'));
  });
  store.set(openPromptAtom, { openedAt: Date.now(), controller });
  const result = await duringSystemUi(() =>
    Promise.race([authenticator.authenticate(reason, signal), aborted]),
  );
  if (signal.aborted) return 'cancelled';

  store.set(openPromptAtom, null);
  if (result === 'failed' || result === 'lockedOut') {
    toast(t(`toast.auth.${result}`, { returnObjects: true }));
  }
  return result;
}

/** Locking needs a way back in, so here a device without a passcode does not pass. */
export async function promptToLock(): Promise<boolean> {
  const result = await prompt(t('auth.lock'));
  if (result === 'notSetUp') toast(t('toast.auth.cannotLock', { returnObjects: true }));
  return result === 'passed';
}
