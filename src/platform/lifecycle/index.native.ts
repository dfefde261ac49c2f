import { AppState, BackHandler, Platform, type AppStateStatus } from 'react-native';
import { Handover } from '../../../modules/handover';
import type { Lifecycle } from './types';

function onState(wanted: AppStateStatus, listener: () => void) {
  return AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
}

const stopper =
  (...subscriptions: { remove(): void }[]) =>
  () =>
    subscriptions.forEach((subscription) => subscription.remove());

export const lifecycle: Lifecycle = {
  // On iOS a prompt only makes the app inactive. On Android it, the picker and the sheet all background it.
  onLeave: (listener) =>
    stopper(
      onState('background', () => listener(Platform.OS === 'ios')),
      Handover.addListener('onScreenOff', () => listener(true)),
    ),
  onReturn: (listener) => stopper(onState('active', listener)),
  onBack: (listener) =>
    stopper(
      BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      }),
    ),
  mayOpenSystemUi: () => true,
};
