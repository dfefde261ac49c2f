import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useSyncExternalStore } from 'react';
import { t } from '../i18n';
import { containment } from '../platform/containment';
import { engageContainment } from '../state/guest';
import { Touchable } from '../ui/Touchable';
import { Chip } from '../ui/Chip';

const subscribe = (listener: () => void) => containment.onChange(listener);

/** Whether the system, too, keeps the guest in the app, and how to make it. */
export function ContainmentStatus() {
  const isEngaged = useSyncExternalStore(subscribe, () => containment.isEngaged());
  const { kind, canEngage } = containment;
  const words = t(`containment.${kind}`, { returnObjects: true });
  // Full screen shows itself, and an iPhone's browser has none to offer.
  if (kind === 'fullScreen' && (isEngaged || !canEngage)) return null;
  if (isEngaged) return <Chip glyph={ShieldCheck} label={words.on} />;
  if (!canEngage) return <Chip label={words.off} />;
  return (
    <Touchable onPress={engageContainment} style={{ flexShrink: 1 }}>
      <Chip label={words.off} />
    </Touchable>
  );
}
