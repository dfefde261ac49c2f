import { del, entries } from 'idb-keyval';
import * as z from 'zod/mini';
import { adoptFiles } from '../library/web/files';
import { stagedShares } from './stagedShares';
import type { Arrival, Inbox } from './types';

const shareSchema = z.array(z.instanceof(File)).check(z.minLength(1));

async function takeShares(listener: (arrival: Arrival) => void): Promise<void> {
  for (const [key, payload] of await entries<string, unknown>(stagedShares)) {
    // Taken out before anything is decided, so a reload cannot deliver it again.
    await del(key, stagedShares);
    listener({
      kind: 'shareIn',
      accept: async () => adoptFiles(await shareSchema.parseAsync(payload)),
      discard: () => Promise.resolve(),
    });
  }
}

export const inbox: Inbox = {
  listen(listener) {
    const query = new URLSearchParams(location.search);
    history.replaceState(history.state, '', import.meta.env.BASE_URL);
    if (query.has('choose')) listener({ kind: 'choose' });
    // A browser that denies storage has no service worker either, so nothing was staged.
    takeShares(listener).catch(() => null);
    return () => null;
  },
};
