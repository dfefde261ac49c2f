import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { Handover } from '../../../modules/handover';
import type { Containment } from './types';

/** Android sends no word when the screen is pinned or unpinned. */
const POLL_MS = 700;
const AWAKE_TAG = 'session';

let isEngaged = false;

export const containment: Containment = {
  kind: Platform.OS === 'ios' ? 'guidedAccess' : 'screenPinning',
  canEngage: Platform.OS === 'android',
  isEngaged: () => isEngaged,
  onChange(listener) {
    const poll = () =>
      void Handover.isContained().then((isContained) => {
        isEngaged = isContained;
        listener();
      });
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  },
  engage: () => Handover.setPinned(true),
  release() {
    isEngaged = false;
    return Handover.setPinned(false);
  },
  setSessionRunning(isRunning) {
    const awake = isRunning ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG);
    // Android refuses while no activity is in front; the app calls again on its return.
    awake.catch(() => null);
    void Handover.setSessionRunning(isRunning);
  },
};
