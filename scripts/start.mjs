import { buildIfStale, installIfStale } from './lib/run.mjs';

installIfStale();
buildIfStale();
await import('../bin/photo-handover-lock.mjs');
