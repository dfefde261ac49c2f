import type { Monitoring } from './types';

let connection: Promise<((error: unknown) => void) | null> | undefined;

export const monitoring: Monitoring = {
  start(dsn) {
    if (!dsn) return;
    connection = import('./client').then(({ connect }) => connect(dsn)).catch(() => null);
  },
  report(error) {
    void connection?.then((capture) => capture?.(error));
  },
};
