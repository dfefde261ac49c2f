import type { Unsubscribe } from '../types';

/** The system's own means of keeping a guest inside the app. */
export interface Containment {
  readonly kind: 'guidedAccess' | 'screenPinning' | 'fullScreen';
  /** False where only the owner can start it, as with Guided Access. */
  readonly canEngage: boolean;
  isEngaged(): boolean;
  onChange(listener: () => void): Unsubscribe;
  /** Asks the system, which may refuse. `isEngaged` tells whether it took effect. */
  engage(): Promise<void>;
  release(): Promise<void>;
  /** During a session the screen stays awake and edge swipes need a second try. */
  setSessionRunning(isRunning: boolean): void;
}
