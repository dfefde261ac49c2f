import { StyleSheet, View } from 'react-native';
import { radius, useColors } from './theme';

/** The picture of a switch; its row takes the touch. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const { accent, switchTrack, onAccent } = useColors();
  const thumb = { backgroundColor: onAccent, transform: [{ translateX: isOn ? 20 : 0 }] };
  return (
    <View style={[styles.track, { backgroundColor: isOn ? accent : switchTrack }]}>
      <View style={[styles.thumb, thumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radius.capsule },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.capsule,
    ...{ transitionDuration: '150ms' },
  },
});
