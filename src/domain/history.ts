import * as z from 'zod/mini';
import { itemIdsSchema, modeSchema } from './schemas';
import type { Session } from './session';

export const MAX_NAME_LENGTH = 60;

/** Code points, so that an emoji or a rare ideograph counts once. */
export const nameLength = (name: string): number => Array.from(name).length;

export const tidyName = (typed: string): string => typed.normalize().replace(/\s+/g, ' ').trim();

export function nameProblem(name: string): 'empty' | 'tooLong' | null {
  if (name === '') return 'empty';
  return nameLength(name) > MAX_NAME_LENGTH ? 'tooLong' : null;
}

export const historyEntrySchema = z.object({
  id: z.string(),
  name: z.string().check(z.refine((name) => nameProblem(name) === null)),
  itemIds: itemIdsSchema,
  pinned: z.boolean(),
  createdAt: z.iso.datetime(),
  lastShownAt: z.iso.datetime(),
  mode: modeSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const entryIdFor = (session: Session): string => session.sourceEntryId ?? session.id;

/**
 * The entry after saving a session, or null when there is nothing to save. Showing a set again
 * changes only its date, so a guest's Remove costs the owner nothing.
 */
export function entryAfter(
  session: Session,
  existing: HistoryEntry | null,
  defaultName: string,
): HistoryEntry | null {
  const { id, itemIds, mode, startedAt } = session;
  if (session.sourceEntryId !== null) return existing && { ...existing, lastShownAt: startedAt };
  const base = existing ?? { id, name: defaultName, pinned: false, createdAt: startedAt };
  return { ...base, itemIds, mode, lastShownAt: startedAt };
}

/** Pinned first, then newest. */
export function inDisplayOrder(entries: readonly HistoryEntry[]): HistoryEntry[] {
  const descending = (a: string, b: string) => Number(a < b) - Number(a > b);
  return [...entries].sort(
    (a, b) =>
      Number(b.pinned) - Number(a.pinned) ||
      descending(a.lastShownAt, b.lastShownAt) ||
      descending(a.id, b.id),
  );
}
