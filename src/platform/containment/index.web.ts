import { listen } from '../listen';
import type { Containment } from './types';

let isSessionRunning = false;
let wakeLock: Promise<WakeLockSentinel | null> | null = null;

/** A browser drops the wake lock whenever the page is hidden, and may refuse it on low battery. */
function renewWakeLock(): void {
  void wakeLock?.then((held) => held?.release());
  const isWanted = isSessionRunning && !document.hidden && 'wakeLock' in navigator;
  wakeLock = isWanted ? navigator.wakeLock.request('screen').catch(() => null) : null;
}

listen(document, 'visibilitychange', renewWakeLock);

const isEngaged = () => Boolean(document.fullscreenElement);

export const containment: Containment = {
  kind: 'fullScreen',
  // Undefined on an iPhone, whose browser has no full screen for pages.
  canEngage: document.fullscreenEnabled,
  isEngaged,
  onChange: (listener) => listen(document, 'fullscreenchange', listener),
  async engage() {
    await document.documentElement.requestFullscreen({ navigationUI: 'hide' }).catch(() => null);
  },
  async release() {
    if (isEngaged()) await document.exitFullscreen();
  },
  setSessionRunning(isRunning) {
    isSessionRunning = isRunning;
    renewWakeLock();
  },
};
