import type { ItemId, PickedItem } from './item';
import { hasFeature, type Feature } from './plans';
import type { Mode, Stored } from './schemas';
import * as sessions from './session';
import type { Session } from './session';

/** The phone is in a guest's hands. A null session is one that could not be read. */
export interface Handover {
  session: Session | null;
  isLocked: boolean;
}

/** Null means that the owner has the phone. Doubt of any kind counts as locked. */
export function handoverFrom(session: Stored<Session>, lock: Stored<boolean>): Handover | null {
  const isSurelyUnlocked = lock.status === 'present' && !lock.value;
  if (session.status === 'present') return { session: session.value, isLocked: !isSurelyUnlocked };
  const isOver = session.status === 'absent' && (lock.status === 'absent' || isSurelyUnlocked);
  return isOver ? null : { session: null, isLocked: true };
}

/** The owner has just authenticated, during this session. */
export interface Grant {
  sessionId: string | null;
}

export type Action =
  | { type: 'reveal'; missingIds: ReadonlySet<ItemId> }
  | { type: 'move'; id: ItemId; toIndex: number }
  | { type: 'remove'; id: ItemId }
  | { type: 'add'; picks: readonly PickedItem[] }
  | { type: 'switchMode'; mode: Mode; currentId: ItemId | null }
  | { type: 'startOver' }
  | { type: 'hold'; id: ItemId | null }
  | { type: 'lock'; isChildMode: boolean }
  | { type: 'unlock' }
  | { type: 'end' };

/** Sharing changes nothing stored, but it passes the same guard. */
export type Deed = Action['type'] | 'share';

const needsGrant: Record<Deed, 'never' | 'whileLocked' | 'always'> = {
  reveal: 'never',
  move: 'whileLocked',
  remove: 'whileLocked',
  switchMode: 'whileLocked',
  startOver: 'whileLocked',
  hold: 'whileLocked',
  share: 'whileLocked',
  unlock: 'whileLocked',
  end: 'whileLocked',
  // Adding opens the library; locking could otherwise shut the owner out.
  add: 'always',
  lock: 'always',
};

function isGranted({ session }: Handover, grant: Grant | null): boolean {
  return grant?.sessionId === (session?.id ?? null);
}

/** The lock's one guard. */
export function isAllowed(handover: Handover, deed: Deed, grant: Grant | null): boolean {
  const need = needsGrant[deed];
  const isFree = need === 'never' || (need === 'whileLocked' && !handover.isLocked);
  return isFree || isGranted(handover, grant);
}

function featureFor(action: Action): Feature | null {
  if (action.type === 'lock') return action.isChildMode ? 'childMode' : 'lock';
  if (action.type === 'switchMode' && action.mode === 'oneAtATime') return 'oneAtATime';
  return action.type === 'startOver' ? 'oneAtATime' : null;
}

function changed(session: Session, action: Exclude<Action, { type: 'end' }>): Session {
  switch (action.type) {
    case 'reveal':
      return sessions.reveal(session, action.missingIds);
    case 'move':
      return sessions.move(session, action.id, action.toIndex);
    case 'remove':
      return sessions.remove(session, action.id);
    case 'add':
      return sessions.add(session, action.picks);
    case 'switchMode':
      return sessions.switchMode(session, action.mode, action.currentId);
    case 'startOver':
      return sessions.startOver(session);
    case 'hold':
      return sessions.hold(session, action.id);
    case 'lock':
      return { ...session, isChildMode: action.isChildMode };
    case 'unlock':
      return { ...session, isChildMode: false };
  }
}

export type Outcome =
  | { kind: 'refused' }
  | { kind: 'changed'; session: Session; isLocked: boolean }
  /** `session` is what History may keep. */
  | { kind: 'ended'; session: Session | null; wasAuthenticated: boolean };

export function reduce(handover: Handover, action: Action, grant: Grant | null): Outcome {
  if (!isAllowed(handover, action.type, grant)) return { kind: 'refused' };

  const { session } = handover;
  const wasAuthenticated = isGranted(handover, grant);
  if (action.type === 'end') return { kind: 'ended', session, wasAuthenticated };

  const feature = featureFor(action);
  if (!session || (feature && !hasFeature(session.tier, feature))) return { kind: 'refused' };

  const next = changed(session, action);
  if (next.itemIds.length === 0) return { kind: 'ended', session: null, wasAuthenticated };
  const isLocked = action.type === 'lock' || (handover.isLocked && action.type !== 'unlock');
  return { kind: 'changed', session: next, isLocked };
}
