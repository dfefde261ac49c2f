import type { Unsubscribe } from '../types';

export interface Lifecycle {
  /** `isCertain` is false where our own prompt, picker or share sheet could be the cause. */
  onLeave(listener: (isCertain: boolean) => void): Unsubscribe;
  onReturn(listener: () => void): Unsubscribe;
  /** Takes over hardware Back, browser Back and Escape. The newest listener alone is called. */
  onBack(listener: () => void): Unsubscribe;
  /** A browser opens a picker or a share sheet only just after a tap. */
  mayOpenSystemUi(): boolean;
}
