import * as z from 'zod/mini';

export const itemIdSchema = z.string().check(z.minLength(1));
export const itemIdsSchema = z.array(itemIdSchema);
export const pickedItemsSchema = z.array(z.object({ id: itemIdSchema, isVideo: z.boolean() }));

export const modeSchema = z.enum(['all', 'oneAtATime']);
export type Mode = z.infer<typeof modeSchema>;

export type Stored<T> =
  | { status: 'present'; value: T }
  | { status: 'absent' }
  /** Damaged, or written by a newer release. */
  | { status: 'unreadable' };
