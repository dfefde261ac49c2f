import { Switch, View } from 'react-native';
import { useColors } from './theme';

/** The picture of a switch; its row takes the touch. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const { accent, switchTrack, onAccent } = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        thumbColor={onAccent}
        trackColor={{ true: accent, false: switchTrack }}
      />
    </View>
  );
}
