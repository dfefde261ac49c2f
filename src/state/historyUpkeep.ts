import { entryAfter, entryIdFor } from '../domain/history';
import { hasFeature } from '../domain/plans';
import type { Session } from '../domain/session';
import { t } from '../i18n';
import { formatDateTime } from '../i18n/format';
import { valueOr } from '../platform/storage';
import { toast } from '../platform/toast';
import { sweepEverything } from './copies';
import { removeEntries, saveEntry, storedIds } from './historyRecords';
import { currentHandover, historyRecord, records } from './records';

/** An upsert: going to the background and End give one entry. */
export function saveToHistory(session: Session): void {
  const stored = historyRecord(entryIdFor(session)).read();
  if (!hasFeature(session.tier, 'history') || stored.status === 'unreadable') return;
  const entry = entryAfter(session, valueOr(stored, null), formatDateTime(session.startedAt));
  if (entry) saveEntry(entry);
}

/** The only wipe. It needs the service's word that Plus has ended, and waits for a session to end. */
export function wipeHistoryIfDue(): void {
  const entitlement = valueOr(records.entitlement.refresh(), null);
  if (!entitlement?.isWipeDue || currentHandover()) return;
  removeEntries(storedIds());
  records.entitlement.save({ ...entitlement, isWipeDue: false });
  sweepEverything();
  toast(t('toast.plusEnded', { returnObjects: true }));
}
