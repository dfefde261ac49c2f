import type { Frame } from './geometry';
import type { Stage } from './useStage';

export interface DesktopInput {
  stage: Stage;
  frame: Frame;
  isActive: boolean;
  onInteract: () => void;
  /** Home and End, which never reveal. */
  onJump: (end: 'first' | 'last') => void;
  onSpace: () => void;
}

export type UseDesktopInput = (input: DesktopInput) => void;
