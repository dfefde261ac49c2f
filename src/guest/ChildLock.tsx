import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { t } from '../i18n';
import { unlock } from '../state/guest';
import { IconButton } from '../ui/IconButton';
import { TopEdge } from './TopEdge';

/** Longer than a small child rests a finger. */
const HOLD_MS = 2000;
/** A press this soon after a finger or mouse left the lock came from that pointer. */
const POINTER_ECHO_MS = 1000;

/** Child mode's only control. Taps do nothing, so they cannot use up the device's attempts. */
export function ChildLock() {
  const pointerSeenAt = useRef(0);
  const notePointer = () => {
    pointerSeenAt.current = Date.now();
  };
  const open = () => void unlock();
  // A screen reader or the keyboard presses without a pointer, and cannot hold.
  const onPress = () => {
    if (Date.now() - pointerSeenAt.current > HOLD_MS + POINTER_ECHO_MS) open();
  };
  return (
    <TopEdge>
      <IconButton
        tone="overlay"
        glyph={Lock}
        label={t('viewer.unlock')}
        accessibilityHint={t('viewer.holdToUnlock')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={open}
        delayLongPress={HOLD_MS}
        onLongPress={open}
        onTouchStart={notePointer}
        onTouchEnd={notePointer}
        onPointerDown={notePointer}
        onPointerUp={notePointer}
        onPress={onPress}
      />
    </TopEdge>
  );
}
