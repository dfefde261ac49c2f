import type { ItemId } from '../domain/item';
import { t } from '../i18n';
import { monitoring } from '../platform/monitoring';
import { sender } from '../platform/sender';
import type { Parcel } from '../platform/sender/types';
import { toast } from '../platform/toast';
import { ask, runJob } from './dialogs';
import { currentIdAtom, guestViewAtom } from './position';
import { settingsAtom } from './records';
import { store } from './store';
import { duringSystemUi, hasFreshTap } from './systemUi';
import { asOwner, mayStill, type Visit } from './visit';

async function isApproved({ fileCount, leftOutCount, uncleanedCount }: Parcel): Promise<boolean> {
  if (fileCount === 0) {
    toast(t('toast.nothingToShare', { returnObjects: true }));
    return false;
  }
  const warnings = [
    uncleanedCount > 0 && t('share.uncleaned', { count: uncleanedCount }),
    leftOutCount > 0 && t('share.leftOut', { count: leftOutCount }),
  ].filter(Boolean);
  if (warnings.length === 0) return hasFreshTap(t('share.ready'));
  const message = warnings.join('\n\n');
  return ask({ title: t('share.beforeSending'), message, confirm: t('share.sendAnyway') });
}

async function send(ids: readonly ItemId[], visit: Visit): Promise<void> {
  const { keepsLocation } = store.get(settingsAtom);
  const parcel = await runJob(t('share.preparing'), (job) =>
    sender.prepare(ids, { keepsLocation }, job),
  );
  if (!parcel) return;
  const maySend =
    mayStill('share', visit) && (await isApproved(parcel)) && mayStill('share', visit);
  await (maySend ? duringSystemUi(() => parcel.send()) : parcel.discard());
}

/** Sends only what the guest view holds, so an unrevealed item cannot leave. The lock stays on. */
export function share(scope: 'all' | 'current'): Promise<void> {
  return asOwner('share', async (visit) => {
    const shown = store.get(guestViewAtom)?.ids ?? [];
    const currentId = store.get(currentIdAtom);
    const ids = scope === 'all' ? shown : shown.filter((id) => id === currentId);
    await send(ids, visit).catch((error: unknown) => {
      monitoring.report(error);
      toast(t('toast.shareFailed', { returnObjects: true }));
    });
  });
}
