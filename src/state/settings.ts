import type { Settings } from '../domain/settings';
import { authenticator } from '../platform/auth';
import { confirmOwner, isOwnerPresent } from './ownerCheck';
import { requireFeature } from './paywall';
import { promptToLock } from './prompt';
import { records, settingsAtom } from './records';
import { store } from './store';

/** Settings guard the owner's photos, so a guest who ended a session cannot change any. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  if (change.defaultOneAtATime && !(await requireFeature('oneAtATime'))) return;
  if (change.lockOnHandOver && !(await requireFeature('lock'))) return;
  if (!(await confirmOwner())) return;
  // Handing over will not prompt, so a browser has to enrol now.
  if (change.lockOnHandOver && authenticator.needsEnrolment() && !(await promptToLock())) return;
  if (isOwnerPresent()) records.settings.save({ ...store.get(settingsAtom), ...change });
}
