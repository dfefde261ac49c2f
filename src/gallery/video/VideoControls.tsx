import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, MIN_TARGET, radius, space, useColors } from '../../ui/theme';
import { clockTime } from '../labels';
import { usePlayback, type Playback } from './playback';

const STEP_SECONDS = 5;
const STEPS: Partial<Record<string, number>> = {
  ArrowRight: 1,
  increment: 1,
  ArrowLeft: -1,
  decrement: -1,
};

function Scrubber({ playback }: { playback: Playback }) {
  const colors = useColors();
  const seconds = usePlayback(playback, 'seconds');
  const duration = usePlayback(playback, 'duration');
  const [width, setWidth] = useState(1);
  const scrub = ({ nativeEvent }: GestureResponderEvent) =>
    playback.seek((nativeEvent.locationX / width) * duration);
  const step = (name: string) => {
    const direction = STEPS[name];
    if (direction) playback.seek(seconds + direction * STEP_SECONDS);
    return direction !== undefined;
  };
  return (
    <>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('gallery.scrub')}
        aria-valuemin={0}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(seconds)}
        aria-valuetext={clockTime(seconds)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={(event) => step(event.nativeEvent.key) && event.preventDefault()}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={scrub}
        onResponderMove={scrub}
        style={styles.scrubber}
      >
        <View style={[styles.track, { backgroundColor: colors.switchTrack }]}>
          <View
            style={{
              flex: 1,
              width: `${(100 * seconds) / (duration || 1)}%`,
              backgroundColor: colors.onOverlay,
            }}
          />
        </View>
      </View>
      <Text variant="caption" color="onOverlay" maxFontSizeMultiplier={1.3} style={styles.time}>
        {clockTime(seconds)}
      </Text>
    </>
  );
}

export function VideoControls({ playback }: { playback: Playback }) {
  const isPlaying = usePlayback(playback, 'isPlaying');
  const isMuted = usePlayback(playback, 'isMuted');
  return (
    <View style={[styles.bar, { backgroundColor: useColors().overlay }]}>
      <IconButton
        tone="onOverlay"
        glyph={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'gallery.pause' : 'gallery.play')}
        onPress={playback.toggle}
      />
      <Scrubber playback={playback} />
      <IconButton
        tone="onOverlay"
        glyph={isMuted ? VolumeX : Volume2}
        label={t(isMuted ? 'gallery.unmute' : 'gallery.mute')}
        onPress={() => playback.update({ isMuted: !isMuted })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.capsule,
  },
  scrubber: { flex: 1, height: MIN_TARGET, justifyContent: 'center' },
  track: { height: 6, borderRadius: radius.capsule, overflow: 'hidden', pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
});
