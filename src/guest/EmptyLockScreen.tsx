import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { t } from '../i18n';
import { recover } from '../state/guest';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ForcedScheme, palettes } from '../ui/theme';
import { useBack } from '../ui/useBack';

/** What doubt looks like: an unreadable session or a crashed screen ends up here, never on Home. */
export function EmptyLockScreen({ onUnlocked }: { onUnlocked?: () => void }) {
  const unlock = () => void recover().then((isUnlocked) => isUnlocked && onUnlocked?.());
  useBack(unlock);
  return (
    <ForcedScheme value="dark">
      <View
        onAccessibilityEscape={unlock}
        style={{ flex: 1, backgroundColor: palettes.dark.background }}
      >
        <EmptyState glyph={Lock} {...t('viewer.emptyLock', { returnObjects: true })} level={1}>
          <Button label={t('viewer.unlock')} onPress={unlock} />
        </EmptyState>
      </View>
    </ForcedScheme>
  );
}
