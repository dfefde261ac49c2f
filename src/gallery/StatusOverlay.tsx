import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { t } from '../i18n';
import type { PhotoStatus } from '../platform/photo/types';
import { Chip } from '../ui/Chip';
import { useColors } from '../ui/theme';

const RADIUS = 14;
const ROUND = 2 * Math.PI * RADIUS;

function ProgressRing({ progress }: { progress: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('gallery.downloading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Svg width={44} height={44}>
        <Circle cx={22} cy={22} r={22} fill={colors.overlay} />
        <Circle
          cx={22}
          cy={22}
          r={RADIUS}
          fill="none"
          stroke={colors.onOverlay}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={[ROUND * progress, ROUND]}
          transform="rotate(-90 22 22)"
        />
      </Svg>
    </View>
  );
}

/** How the download of an original from the cloud is going. */
export function StatusOverlay({ status }: { status: PhotoStatus }) {
  if (status.kind !== 'downloading' && status.kind !== 'offline') return null;
  return (
    <View style={styles.overlay}>
      {status.kind === 'offline' ? (
        <Chip glyph={CloudOff} label={t('gallery.offline')} />
      ) : (
        <ProgressRing progress={status.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: '20%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
