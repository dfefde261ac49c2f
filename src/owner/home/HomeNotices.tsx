import { useAtomValue } from 'jotai';
import ImageOff from 'lucide-react-native/icons/image-off';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { t } from '../../i18n';
import { picker } from '../../platform/picker';
import { keyValueStore } from '../../platform/storage';
import { isAwayAtom } from '../../state/presence';
import { discardWaitingShare, openWaitingShare, waitingShareAtom } from '../../state/shareIn';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { usePlanStatus } from '../usePlanStatus';

function AccessNotice() {
  const [access, setAccess] = useState<'full' | 'limited' | 'denied'>('full');
  const isAway = useAtomValue(isAwayAtom);
  // The owner changes access in the system's Settings, so it is read again on each return.
  useEffect(() => void picker.access().then(setAccess), [isAway]);
  if (access === 'full') return null;
  return (
    <Notice glyph={ImageOff} message={t(`home.access.${access}`)}>
      <TextButton label={t('home.openSettings')} onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}

export function HomeNotices() {
  const plan = usePlanStatus();
  const count = useAtomValue(waitingShareAtom).length;
  return (
    <>
      {count > 0 && (
        <Notice glyph={Inbox} message={t('home.waiting', { count })}>
          <TextButton label={t('home.discardWaiting')} onPress={discardWaitingShare} />
          <TextButton label={t('home.openWaiting')} onPress={() => void openWaitingShare()} />
        </Notice>
      )}
      {plan.needsAttention && <Notice glyph={TriangleAlert} message={plan.sentence} />}
      {keyValueStore.isMemoryOnly && (
        <Notice glyph={TriangleAlert} message={t('home.memoryOnly')} />
      )}
      <AccessNotice />
    </>
  );
}
